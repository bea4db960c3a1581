import vm from 'node:vm';

/** A minimal `window` stub in which the app's injected scripts run unchanged. */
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

    // The heartbeat script runs half a million times in the simulation, so it is compiled once.
    const compiledScripts = new Map();
    function runScript(script = '') {
        if (!compiledScripts.has(script)) {
            compiledScripts.set(script, vm.compileFunction(script, [], { parsingContext: window }));
        }
        compiledScripts.get(script)();
    }

    return {
        window,
        runScript,
        dispatchEvent(type, event = {}) {
            const matches = listeners.filter((entry) => entry.type === type);
            for (const { listener } of matches) listener({ type, isTrusted: true, ...event });
        },
    };
}
