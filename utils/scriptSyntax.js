import { parse } from 'acorn';

/**
 * Checks a page script, which runs as the body of an async function. Web views report no syntax
 * errors of injected code.
 *
 * @returns {string | null} The error with its line number, or null for a valid script.
 */
export function findScriptSyntaxError(script) {
    try {
        parse(script, {
            ecmaVersion: 'latest',
            allowAwaitOutsideFunction: true,
            allowReturnOutsideFunction: true,
            allowHashBang: false,
        });
        return null;
    } catch (error) {
        return error.message.replace(/\((\d+):\d+\)$/, 'on line $1');
    }
}
