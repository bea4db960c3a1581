import { startHttpServer } from '../../dev/startHttpServer';
import { createAuthBridge } from '../../features/home-server/services/authBridge';
import {
    addExternalAuthParameter,
    buildBridgeScript,
} from '../../features/home-server/utils/bridgeScripts';
import { createSignedInServices, launchCredentialStore } from '../helpers/homeServerCredentials';
import { TOKEN_PATTERN } from '../helpers/homeServerFixtures';
import { test as baseTest, expect } from '../playwright/homeServerFixtures';

const NONCE = 'view-nonce';
const FOREIGN_PAGE = `<!doctype html><script>
    window.replies = [];
    window.externalAuthSetToken = (...values) => window.replies.push(values);
</script>`;

const test = baseTest.extend({
    /**
     * Makes `page` the least safe web view: scripts start in every frame, and each message carries
     * the top page's URL.
     */
    injectedScripts: async ({ page, homeServer }, provide) => {
        const injectedScripts = [];
        const credentialStore = launchCredentialStore(await createSignedInServices(homeServer));
        const bridge = createAuthBridge({
            serverUrl: homeServer.url,
            nonce: NONCE,
            credentialStore,
            reloadPage: () => page.reload(),
            onFailure() {
                throw new Error('The page has no connection to the home server');
            },
            injectScript(script) {
                injectedScripts.push(script);
                // A web view also drops a script whose document has gone.
                page.evaluate(script).catch(() => {});
            },
        });
        await page.exposeFunction('postToApp', (data) =>
            bridge.handleMessage({ url: page.url(), data }),
        );
        await page.addInitScript(
            'window.ReactNativeWebView = { postMessage: (data) => postToApp(data) };',
        );
        await page.addInitScript(buildBridgeScript(homeServer.url, NONCE));
        await page.goto(addExternalAuthParameter(`${homeServer.url}/wall-panel`));
        await expect(page.getByLabel('Sidebar')).toBeHidden();

        await provide(injectedScripts);
        bridge.stop();
        credentialStore.stop();
    },

    foreignUrl: async ({}, provide) => {
        const server = await startHttpServer((request, response) => response.end(FOREIGN_PAGE));
        await provide(`${server.url}/`);
        await server.stop();
    },
});

const filterTokenScripts = (scripts) => scripts.filter((script) => TOKEN_PATTERN.test(script));

function postTokenRequest(frame, bridgeNonce) {
    const message = {
        bridgeNonce,
        method: 'getExternalAuth',
        payload: {},
        isConnectionExpected: true,
    };
    return frame.evaluate(
        (data) => window.ReactNativeWebView.postMessage(data),
        JSON.stringify(message),
    );
}

test.describe('with short-lived tokens', () => {
    test.use({ tokenLifetimeSec: 3 });

    test('the page reconnects after its token has expired', async ({
        page,
        homeServer,
        injectedScripts,
    }) => {
        const [firstToken] = TOKEN_PATTERN.exec(injectedScripts.join());
        await expect.poll(() => homeServer.isExpired(firstToken)).toBe(true);
        homeServer.closeSockets();

        await expect
            .poll(() => page.evaluate(() => window.frontendState))
            .toMatchObject({ isConnected: true, connectionCount: 2 });
        expect(homeServer.getFailedLoginCount()).toBe(0);
    });
});

test('the refresh token never enters the page', ({ homeServer, injectedScripts }) => {
    expect(filterTokenScripts(injectedScripts)).toHaveLength(1);
    expect(injectedScripts.join()).not.toContain(homeServer.getRefreshTokens()[0]);
});

test('a request with the nonce from the server’s page is answered', async ({
    page,
    injectedScripts,
}) => {
    await postTokenRequest(page, NONCE);
    expect(filterTokenScripts(injectedScripts)).toHaveLength(2);
});

test('a foreign iframe obtains no token', async ({ page, injectedScripts, foreignUrl }) => {
    await page.evaluate(
        (src) =>
            new Promise((onload) => {
                document.body.append(
                    Object.assign(document.createElement('iframe'), { src, onload }),
                );
            }),
        foreignUrl,
    );
    const frame = page.frame({ url: foreignUrl });
    await postTokenRequest(frame, 'guessed-nonce');

    expect(await frame.evaluate(() => [window.externalApp, window.replies])).toEqual([
        undefined,
        [],
    ]);
    expect(filterTokenScripts(injectedScripts)).toHaveLength(1);
});

test('a page on another origin obtains no token, even with the nonce', async ({
    page,
    injectedScripts,
    foreignUrl,
}) => {
    await page.goto(foreignUrl);
    await postTokenRequest(page, NONCE);

    expect(await page.evaluate(() => window.externalApp)).toBeUndefined();
    expect(filterTokenScripts(injectedScripts)).toHaveLength(1);
});

test('a reply that arrives after a navigation does nothing', async ({
    page,
    injectedScripts,
    foreignUrl,
}) => {
    await page.goto(foreignUrl);
    await page.evaluate(filterTokenScripts(injectedScripts)[0]);
    expect(await page.evaluate(() => window.replies)).toEqual([]);
});
