import { format } from 'node:util';

const consoleMessages = [];

// Recording instead of throwing also catches output from code that swallows exceptions.
for (const method of ['error', 'warn']) {
    console[method] = (...values) =>
        consoleMessages.push(`console.${method}: ${format(...values)}`);
}

afterEach(() => {
    const messages = consoleMessages.splice(0);
    if (messages.length > 0) throw new Error(messages.join('\n\n'));
});
