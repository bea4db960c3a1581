import vm from 'node:vm';

/** The least of a browser window in which the app's injected scripts run unchanged. */
export function createFakeDocument({ url, contentType, onMessage }) {
    const listeners = [];
    const addEventListener = (type, listener) => listeners.push({ type, listener });
    const window = vm.createContext({
        addEventListener,
        document: {
            addEventListener,
            activeElement: { blur: jest.fn() },
            body: {},
            contentType,
            documentElement: {},
            readyState: 'loading',
        },
        getComputedStyle: () => ({ backgroundColor: 'rgb(17, 17, 17)' }),
        location: new URL(url),
        ReactNativeWebView: { postMessage: onMessage },
        setTimeout,
    });
    Object.assign(window, { window, top: window });

    return {
        window,
        runScript: (script) => script && vm.runInContext(script, window),
        dispatchEvent(type, event = {}) {
            const matches = listeners.filter((entry) => entry.type === type);
            for (const { listener } of matches) listener({ type, isTrusted: true, ...event });
        },
    };
}
