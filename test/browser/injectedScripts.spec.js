import { expect, test as baseTest } from '@playwright/test';

import { TEMPLATES } from '../../constants/templates';
import { startHttpServer } from '../../dev/startHttpServer';
import {
    BLUR_SCRIPT,
    buildHeartbeatScript,
    buildMonitorScript,
    buildPageScript,
    parsePageMessage,
} from '../../features/kiosk/utils/injectedScripts';

const NONCE = 'test-nonce';
const RESPONSES_BY_PATH = {
    '/': [
        'text/html',
        '<header>Menu</header><input aria-label="Note"><script src="/own.js"></script>',
    ],
    '/own.js': ['text/javascript', 'window.failInPage = () => { throw new Error("own error"); };'],
};

const test = baseTest.extend({
    /** A top-level page with a strict Content-Security-Policy, scripted as a web view would. */
    webView: async ({ page }, provide) => {
        const server = await startHttpServer((request, response) => {
            const [contentType, body] = RESPONSES_BY_PATH[request.url] ?? [
                'text/plain',
                'Not found',
            ];
            const policy = "default-src 'none'; script-src 'self'";
            response.writeHead(200, {
                'Content-Type': contentType,
                'Content-Security-Policy': policy,
            });
            response.end(body);
        });
        const messages = [];
        await page.exposeFunction('postToTest', (text) =>
            messages.push(parsePageMessage(text, NONCE)),
        );
        await page.addInitScript(
            `window.ReactNativeWebView = { postMessage: (text) => postToTest(text) };${buildMonitorScript(NONCE)}`,
        );
        await page.goto(server.url);

        // `page.evaluate` would bypass the policy.
        const session = await page.context().newCDPSession(page);
        const injectScript = (expression) =>
            session.send('Runtime.evaluate', { expression, allowUnsafeEvalBlockedByCSP: false });
        await provide({
            url: server.url,
            injectScript,
            getMessages: (type) => messages.filter((message) => message.type === type),
            injectPageScript: (pageScript) =>
                injectScript(
                    buildPageScript({ nonce: NONCE, dashboardUrl: server.url, pageScript }),
                ),
        });
        await server.stop();
    },
});

test('each document reports whether it is HTML', async ({ page, webView }) => {
    await page.goto(`${webView.url}/missing`);

    await expect
        .poll(() => webView.getMessages('documentReady'))
        .toMatchObject([{ isHtml: true }, { isHtml: false }]);
});

test('a document with no background reports that it is transparent', async ({ webView }) => {
    await expect
        .poll(() => webView.getMessages('documentReady'))
        .toMatchObject([{ isTransparent: true }]);
});

test('each keystroke is reported', async ({ page, webView }) => {
    await page.getByLabel('Note').pressSequentially('hi');

    await expect.poll(() => webView.getMessages('textTyped')).toHaveLength(2);
});

test('the blur script takes the focus from a field', async ({ page, webView }) => {
    await page.getByLabel('Note').focus();

    await webView.injectScript(BLUR_SCRIPT);

    await expect(page.getByLabel('Note')).not.toBeFocused();
});

test('the heartbeat script answers', async ({ webView }) => {
    await webView.injectScript(buildHeartbeatScript(NONCE));

    await expect.poll(() => webView.getMessages('heartbeat')).toHaveLength(1);
});

test('a template script hides its element despite the policy', async ({ page, webView }) => {
    await webView.injectPageScript(TEMPLATES.dash3.injectScript);

    await expect(page.getByText('Menu')).toBeHidden();
});

test('a page script runs once per document', async ({ page, webView }) => {
    const script = 'window.runCount = (window.runCount ?? 0) + 1; // no final line break';

    await webView.injectPageScript(script);
    await webView.injectPageScript(script);

    expect(await page.evaluate(() => window.runCount)).toBe(1);
});

for (const script of [
    'throw new Error("failed");',
    'Promise.reject(new Error("failed"));',
    'setTimeout(() => { throw new Error("failed"); });',
]) {
    test(`the error of the page script ${script} is reported`, async ({ webView }) => {
        await webView.injectPageScript(script);

        await expect
            .poll(() => webView.getMessages('scriptError'))
            .toMatchObject([{ errorText: 'Error: failed' }]);
    });
}

test('an error of the page itself is not attributed to the page script', async ({ webView }) => {
    await webView.injectPageScript(
        'setTimeout(failInPage); setTimeout(() => missingFunction(), 50);',
    );

    await expect
        .poll(() => webView.getMessages('scriptError'))
        .toMatchObject([{ errorText: expect.stringContaining('missingFunction') }]);
});
