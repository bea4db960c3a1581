// The page's half of IframeWebView. Sample pages load it first in <head>, because the preview can
// neither script a cross-origin frame nor see its pointer events.
(function installFrameRelay() {
    if (window.parent === window || !window.name.startsWith('{')) return;

    const { documentStartScript, documentEndScript } = JSON.parse(window.name);
    const sendToApp = (kind, detail) =>
        window.parent.postMessage({ kind, url: location.href, ...detail }, '*');
    const runScript = (script) => script && window.eval(script);
    let approvedUrl = null;

    window.ReactNativeWebView = { postMessage: (data) => sendToApp('message', { data }) };

    window.addEventListener('message', ({ source, data }) => {
        if (source !== window.parent) return;
        if (data.kind === 'injectScript') runScript(data.script);
        if (data.kind === 'navigate') {
            approvedUrl = data.url;
            location.assign(data.url);
        }
    });

    // Holds each link or script navigation until the app's onShouldStartLoadWithRequest allows it.
    window.navigation?.addEventListener('navigate', (event) => {
        const { url, sameDocument } = event.destination;
        if (sameDocument || event.formData || !event.cancelable || url === approvedUrl) return;
        event.preventDefault();
        sendToApp('navigationRequest', { url });
    });

    for (const type of ['pointerdown', 'pointermove', 'pointerup', 'pointercancel']) {
        const relayPointer = ({ pointerId, pointerType, clientX, clientY, button, buttons }) => {
            const pointer = { pointerId, pointerType, clientX, clientY, button, buttons };
            sendToApp('pointer', { type, pointer });
        };
        window.addEventListener(type, relayPointer, true);
    }

    window.addEventListener('load', () => runScript(documentEndScript));

    const [{ responseStatus }] = performance.getEntriesByType('navigation');
    sendToApp('response', { statusCode: responseStatus });
    runScript(documentStartScript);
})();
