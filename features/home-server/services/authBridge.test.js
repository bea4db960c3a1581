import { createFakeDocument } from '../../../test/helpers/fakeDocument';
import { buildBridgeScript } from '../utils/bridgeScripts';
import { CONNECTION_TIMEOUT_MS, createAuthBridge, FIRST_MESSAGE_TIMEOUT_MS } from './authBridge';

const SERVER_URL = 'http://ha.local:8123';
const FOREIGN_URL = 'http://ha.local:3000/';
const NONCE = 'nonce';

let bridge;
let options;
let page;

function loadDocument(url = `${SERVER_URL}/`) {
    page = createFakeDocument({ url, onMessage: (data) => bridge.handleMessage({ url, data }) });
    page.runScript(buildBridgeScript(SERVER_URL, NONCE));
    return Object.assign(page.window, {
        externalAuthSetToken: jest.fn(),
        externalAuthRevokeToken: jest.fn(),
        externalBus: jest.fn(),
    });
}

async function callApp(method, payload = {}) {
    page.window.externalApp[method](JSON.stringify(payload));
    await jest.advanceTimersByTimeAsync(0);
}

const reportConnection = (event) =>
    callApp('externalBus', { type: 'connection-status', payload: { event } });

function finishLoadAndWait() {
    // Android reports only the origin of a message's sender.
    bridge.handleDocumentReady(page.window.location.origin);
    jest.advanceTimersByTime(FIRST_MESSAGE_TIMEOUT_MS);
}

beforeEach(() => {
    jest.useFakeTimers();
    options = {
        serverUrl: SERVER_URL,
        nonce: NONCE,
        credentialStore: {
            getAccessToken: jest.fn(async () => ({ accessToken: 'token', expiresInSec: 60 })),
            signOut: jest.fn(),
        },
        injectScript: (script) => page.runScript(script),
        reloadPage: jest.fn(),
        onFailure: jest.fn(),
    };
    bridge = createAuthBridge(options);
    loadDocument();
});

afterEach(() => jest.useRealTimers());

describe('requests', () => {
    test('a token with script syntax arrives as data', async () => {
        const accessToken = '"});alert(`${1}`)//\u2028</script>';
        options.credentialStore.getAccessToken.mockResolvedValue({ accessToken, expiresInSec: 60 });
        await callApp('getExternalAuth');
        expect(page.window.externalAuthSetToken).toHaveBeenCalledWith(true, {
            access_token: accessToken,
            expires_in: 60,
        });
    });

    test('force demands a refresh', async () => {
        await callApp('getExternalAuth', { force: true });
        expect(options.credentialStore.getAccessToken).toHaveBeenCalledWith(SERVER_URL, {
            isRefreshForced: true,
        });
    });

    test('a failed token request is answered with false', async () => {
        options.credentialStore.getAccessToken.mockRejectedValue(new Error('unreachable'));
        await callApp('getExternalAuth');
        expect(page.window.externalAuthSetToken).toHaveBeenCalledWith(false);
    });

    test('a logout signs the server out and is confirmed', async () => {
        await callApp('revokeExternalAuth');
        expect(options.credentialStore.signOut).toHaveBeenCalledWith(SERVER_URL);
        expect(page.window.externalAuthRevokeToken).toHaveBeenCalledWith(true);
    });

    test('kiosk_mode/set waits for frontend/loaded', async () => {
        await reportConnection('connected');
        expect(page.window.externalBus).not.toHaveBeenCalled();
        await callApp('externalBus', { type: 'frontend/loaded' });
        expect(page.window.externalBus.mock.calls).toMatchObject([[{ command: 'kiosk_mode/set' }]]);
    });
});

describe('guards', () => {
    const buildRequest = (bridgeNonce) =>
        JSON.stringify({
            bridgeNonce,
            method: 'getExternalAuth',
            payload: {},
            isConnectionExpected: true,
        });

    test.each([
        ['the nonce and origin', 1, SERVER_URL, buildRequest(NONCE)],
        ['a wrong nonce', 0, SERVER_URL, buildRequest('guess')],
        ['another origin', 0, FOREIGN_URL, buildRequest(NONCE)],
        ['an opaque origin', 0, 'null', buildRequest(NONCE)],
        ['invalid JSON', 0, SERVER_URL, '{'],
    ])('a message with %s reads %i tokens', (description, expectedCount, url, data) => {
        bridge.handleMessage({ url, data });
        expect(options.credentialStore.getAccessToken).toHaveBeenCalledTimes(expectedCount);
    });

    test('the callback name in a request is ignored', async () => {
        page.window.otherCallback = jest.fn();
        await callApp('getExternalAuth', { callback: 'otherCallback' });
        expect(page.window.otherCallback).not.toHaveBeenCalled();
    });

    test('a reply does not reach a document that navigated to another origin', async () => {
        const request = callApp('getExternalAuth');
        const foreignWindow = loadDocument(FOREIGN_URL);
        await request;
        expect(foreignWindow.externalAuthSetToken).not.toHaveBeenCalled();
    });
});

describe('a document that sends no message', () => {
    test('is reloaded once, and then reported as failed', () => {
        finishLoadAndWait();
        expect(options.onFailure).not.toHaveBeenCalled();
        loadDocument();
        finishLoadAndWait();
        expect(options.reloadPage).toHaveBeenCalledTimes(1);
        expect(options.onFailure).toHaveBeenCalledTimes(1);
    });

    test('is distinguished from the previous document', async () => {
        await reportConnection('connected');
        finishLoadAndWait();
        expect(options.reloadPage).not.toHaveBeenCalled();
        loadDocument();
        finishLoadAndWait();
        expect(options.reloadPage).toHaveBeenCalledTimes(1);
    });

    test.each([FOREIGN_URL, `${SERVER_URL}/local/floorplan.html`])(
        'is not reloaded at %s',
        (url) => {
            loadDocument(url);
            finishLoadAndWait();
            expect(options.reloadPage).not.toHaveBeenCalled();
            expect(jest.getTimerCount()).toBe(0);
        },
    );
});

describe('connection health', () => {
    test('a frontend that never connects is a failure', async () => {
        await callApp('externalBus', { type: 'config/get', id: 1 });
        bridge.handleDocumentReady(SERVER_URL);
        jest.advanceTimersByTime(CONNECTION_TIMEOUT_MS);
        expect(options.onFailure).toHaveBeenCalledTimes(1);
    });

    test('a reconnection within the timeout is no failure', async () => {
        await reportConnection('disconnected');
        jest.advanceTimersByTime(CONNECTION_TIMEOUT_MS - 1);
        await reportConnection('connected');
        jest.runAllTimers();
        expect(options.onFailure).not.toHaveBeenCalled();
    });

    test('the timeout runs only while the document is visible', async () => {
        page.window.document.hidden = true;
        await reportConnection('disconnected');
        jest.runAllTimers();
        expect(options.onFailure).not.toHaveBeenCalled();

        page.window.document.hidden = false;
        page.dispatchEvent('visibilitychange');
        jest.runAllTimers();
        expect(options.onFailure).toHaveBeenCalledTimes(1);
    });

    test('stop cancels the timeout', async () => {
        await reportConnection('disconnected');
        bridge.stop();
        expect(jest.getTimerCount()).toBe(0);
    });
});
