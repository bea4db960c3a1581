import testLogins from '../../dev/testLogins.json';
import { enterText, getText, pressButton } from './controls';
import { test as baseTest } from './fixtures';
import { startHubProxy } from './hubProxy';

export { expect } from './fixtures';

export const OWNER_LOGIN = testLogins.hub;

export const test = baseTest.extend({
    /** The real hub, with a temporary database and the simulated panels, behind a proxy. */
    hub: async ({}, provide) => {
        const { startDevHub } = await import('../../dev/hub/devHub.mjs');
        const outputLines = [];
        const hub = await startDevHub({
            isolated: true,
            onOutput: (line) => outputLines.push(line),
        });
        const proxy = await startHubProxy(hub.url);
        await provide({ ...proxy, directUrl: hub.url, outputLines });
        await proxy.stop();
        await hub.stop();
    },

    /** Calls the hub's API as its owner, in a session of its own. */
    callHub: async ({ hub, request }, provide) => {
        const apiUrl = `${hub.directUrl}/api/v1`;
        const session = await request.post(`${apiUrl}/session`, { data: OWNER_LOGIN });
        const headers = { Authorization: `Bearer ${(await session.json()).token}` };
        await provide(async (method, path, data) => {
            const response = await request.fetch(apiUrl + path, {
                method,
                data,
                headers,
                failOnStatusCode: true,
            });
            return response.status() === 204 ? undefined : response.json();
        });
    },

    /** Opens a further app instance with storage of its own, and returns its page. */
    openDevice: async ({ browser, openApp }, provide) => {
        const pages = [];
        await provide(async ({ viewport, ...options } = {}) => {
            const page = await browser.newPage({ viewport });
            pages.push(page);
            await openApp({ page, ...options });
            return page;
        });
        await Promise.all(pages.map((page) => page.close()));
    },

    /** Saves the screenshots `hub-<name>` once `text` is visible. */
    captureState: async ({ page, captureScreen }, provide) => {
        await provide(async (name, text, { shouldScroll = false } = {}) => {
            const target = getText(page, text);
            await target.waitFor();
            await captureScreen(`hub-${name}`, { scrollTarget: shouldScroll ? target : undefined });
        });
    },
});

export async function submitHubAddress(page, hubUrl) {
    await enterText(page, 'Hub address', hubUrl);
    await pressButton(page, 'Continue');
}

export async function submitSignInForm(page, { email, password } = OWNER_LOGIN) {
    await enterText(page, 'Email', email);
    await enterText(page, 'Password', password);
    await pressButton(page, 'Sign in');
}

export async function signIn(page, hubUrl) {
    await submitHubAddress(page, hubUrl);
    await pressButton(page, 'Sign in to manage panels');
    await submitSignInForm(page);
    await getText(page, /online on/).waitFor();
}

export async function submitPairingForm(page, code, name) {
    await enterText(page, 'Pairing code', code);
    await enterText(page, 'Panel name', name);
    await pressButton(page, 'Pair');
}

export async function pairPanel(page, { hubUrl, code, name }) {
    await submitHubAddress(page, hubUrl);
    await pressButton(page, 'Pair this panel');
    await submitPairingForm(page, code, name);
    await getText(page, /^Connected$/).waitFor();
}
