import { readFileSync } from 'node:fs';
import vm from 'node:vm';

import { createHomeServer } from '../home-server/createHomeServer';
import { HOME_SERVER_URL, issueCredential, storeCredential } from './homeServerFixtures';

const FRONTEND_SCRIPT = readFileSync(require.resolve('../home-server/pages/frontend.js'), 'utf8');

const { fetch: originalFetch, WebSocket: OriginalWebSocket } = globalThis;
afterEach(() => {
    Object.assign(globalThis, { fetch: originalFetch, WebSocket: OriginalWebSocket });
});

const isServerUrl = (url) => url.startsWith(`${HOME_SERVER_URL}/`);

function createWebSocketClass(homeServer) {
    return class InMemoryWebSocket {
        OPEN = 1;
        readyState = 0;
        listeners = { open: new Set(), message: new Set(), close: new Set(), error: new Set() };

        constructor() {
            Promise.resolve().then(() => (homeServer.getFailure() ? this.close() : this.open()));
        }

        addEventListener = (type, listener) => this.listeners[type].add(listener);
        removeEventListener = (type, listener) => this.listeners[type].delete(listener);
        send = (text) => this.serverSide.handleText(text);

        async emitEvent(type, event) {
            await Promise.resolve();
            [...this.listeners[type]].forEach((listener) => listener(event));
        }

        open() {
            this.readyState = this.OPEN;
            this.emitEvent('open');
            this.serverSide = homeServer.acceptSocket({
                send: (data) => this.emitEvent('message', { data }),
                close: () => this.close(),
            });
        }

        close() {
            this.readyState = 3;
            this.serverSide?.handleClose();
            this.emitEvent('close');
        }
    };
}

/** Runs the fake home server at HOME_SERVER_URL behind `fetch` and `WebSocket`, for one test. */
export function mockHomeServerNetwork() {
    const homeServer = { ...createHomeServer(), url: HOME_SERVER_URL };
    globalThis.WebSocket = createWebSocketClass(homeServer);
    globalThis.fetch = async (url, { signal, ...request }) => {
        const failure = isServerUrl(url) ? homeServer.getFailure() : 'closed';
        if (failure === 'slow') {
            await new Promise((resolve) => signal.addEventListener('abort', resolve));
        }
        if (failure === 'slow' || failure === 'closed') throw new TypeError('fetch failed');
        const { status, text } = homeServer.handleRequest({ url, ...request });
        return { status, url, text: async () => text };
    };
    return homeServer;
}

/**
 * Adds Home Assistant's pages to mockHomeServerNetwork, in the web views of `services`. A test with
 * its own responder can delegate to `respondToPage`.
 */
export function mockHomeServer(services) {
    const { webViews } = services;
    const homeServer = mockHomeServerNetwork();

    function runPageScripts(window) {
        const isMounted = () =>
            webViews.getViews().some((view) => view.document?.window === window);
        Object.assign(window, {
            Date,
            WebSocket,
            setTimeout: (callback, delayMs) => setTimeout(() => isMounted() && callback(), delayMs),
        });
        vm.runInContext(FRONTEND_SCRIPT, window);
    }

    function respondToPage(url) {
        if (!isServerUrl(url)) return {};
        if (homeServer.getFailure() === 'closed') return { failure: 'unreachable' };
        return url.includes('/auth/authorize') ? {} : { runPageScripts };
    }
    webViews.setResponder(respondToPage);

    return {
        ...homeServer,
        respondToPage,
        /** Returns `{ isConnected, isSidebarHidden, connectionCount }` of the page at `url`. */
        getFrontendState: (url = HOME_SERVER_URL) =>
            webViews.getView(url)?.document?.window.frontendState,
        seedCredential({ lifetimeSec } = {}) {
            const credential = issueCredential(homeServer, lifetimeSec);
            storeCredential(services, credential);
            return credential;
        },
    };
}
