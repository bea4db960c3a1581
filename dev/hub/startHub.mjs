import { startDevHub } from './devHub.mjs';

// The hub is optional, so a failed start exits with code 0 and the rest of `npm run dev` keeps running.
const hubStarted = startDevHub({ onOutput: console.log }).catch((error) =>
    console.log(error.message),
);

for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, async () => (await hubStarted)?.stop());
}

const hub = await hubStarted;
if (hub) {
    console.log(`Hub: ${hub.url} (its login is in dev/testLogins.json; its mail is printed here)`);
}
