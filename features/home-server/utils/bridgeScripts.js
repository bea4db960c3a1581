// Scripts are string literals because Hermes keeps no function source. Every value is JSON-encoded.
const encodeValue = (value) => JSON.stringify(value);

// The page can navigate between a request and its reply, so each script checks where it runs.
function restrictToOrigin(serverUrl, statements) {
    return `(function () {
    if (window.location.origin !== ${encodeValue(serverUrl)}) return;
    ${statements}
})();
true;`;
}

/**
 * Builds the document-start script that defines `window.externalApp`, through which Home
 * Assistant's frontend asks its host app for tokens. `reportState` is this app's own addition.
 *
 * No connection is expected of the files and add-on pages under /local/ and /api/, or of a hidden
 * frontend, which disconnects on purpose.
 */
export function buildBridgeScript(serverUrl, nonce) {
    return restrictToOrigin(
        serverUrl,
        `var isFrontend = !['api', 'local'].includes(window.location.pathname.split('/')[1]);
    var isUsed = false;
    function sendMessage(method, payload) {
        isUsed = true;
        window.ReactNativeWebView.postMessage(JSON.stringify({
            bridgeNonce: ${encodeValue(nonce)},
            method: method,
            payload: JSON.parse(payload),
            isConnectionExpected: isFrontend && !document.hidden
        }));
    }
    function reportState() {
        if (isUsed || !isFrontend) sendMessage('reportState', '{}');
    }
    document.addEventListener('visibilitychange', reportState);
    window.externalApp = {
        getExternalAuth: sendMessage.bind(null, 'getExternalAuth'),
        revokeExternalAuth: sendMessage.bind(null, 'revokeExternalAuth'),
        externalBus: sendMessage.bind(null, 'externalBus'),
        reportState: reportState
    };`,
    );
}

/** Builds a script that sends a bridge message, unless the frontend has not used the bridge. */
export function buildProbeScript(serverUrl) {
    return restrictToOrigin(serverUrl, 'if (window.externalApp) window.externalApp.reportState();');
}

/** @param {string} callbackName A constant. A name taken from a message would be code injection. */
export function buildCallbackScript(serverUrl, callbackName, values) {
    const callback = `window.${callbackName}`;
    const argumentList = values.map(encodeValue).join(', ');
    return restrictToOrigin(serverUrl, `if (${callback}) ${callback}(${argumentList});`);
}

/** Adds the parameter that keeps the frontend from opening its own login page. */
export function addExternalAuthParameter(dashboardUrl) {
    const url = new URL(dashboardUrl);
    if (url.searchParams.get('external_auth') === '1') return dashboardUrl;
    // `searchParams.set` would re-encode the parameters that the owner typed.
    url.search += url.search ? '&external_auth=1' : 'external_auth=1';
    return url.href;
}
