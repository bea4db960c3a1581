// These scripts are strings because Hermes keeps no function source. Each ends in `true`, since iOS
// reports an error for a result that it cannot serialize.
import { z } from 'zod';

import { parseJson } from '../../../utils/json';
import { getDashboardHosts } from './navigationPolicy';

const MAX_SCRIPT_ERRORS_PER_DOCUMENT = 10;

const pageMessageSchema = z.object({
    nonce: z.string(),
    type: z.enum(['documentReady', 'textTyped', 'heartbeat', 'scriptError']),
    url: z.string().default(''),
    isHtml: z.boolean().default(false),
    isTransparent: z.boolean().default(false),
    errorText: z.string().max(1000).default(''),
});

/** Frames can post to the app too. They lack the `nonce`, which only the main frame receives. */
export function parsePageMessage(messageText, nonce) {
    const message = parseJson(messageText, pageMessageSchema);
    return message?.nonce === nonce ? message : null;
}

function wrapScript(nonce, body) {
    return `(() => {
        const postToApp = (message) => window.ReactNativeWebView.postMessage(
            JSON.stringify(Object.assign({ nonce: ${JSON.stringify(nonce)} }, message))
        );
        ${body}
    })();
    true;`;
}

/** Runs at document start. It reports each parsed document and each keystroke, but no text. */
export function buildMonitorScript(nonce) {
    return wrapScript(
        nonce,
        `if (!/^https?:$/.test(location.protocol)) return;

        const hasNoBackground = (element) =>
            !element || getComputedStyle(element).backgroundColor === 'rgba(0, 0, 0, 0)';
        const reportDocument = () => postToApp({
            type: 'documentReady',
            url: location.origin + location.pathname,
            isHtml: /html/.test(document.contentType),
            isTransparent: [document.documentElement, document.body].every(hasNoBackground),
        });
        if (document.readyState === 'loading') {
            document.addEventListener('DOMContentLoaded', reportDocument, { once: true });
        } else {
            reportDocument();
        }

        window.addEventListener('input', (event) => {
            if (event.isTrusted) postToApp({ type: 'textTyped' });
        }, true);`,
    );
}

export function buildHeartbeatScript(nonce) {
    return wrapScript(nonce, `postToApp({ type: 'heartbeat' });`);
}

export const BLUR_SCRIPT = 'if (document.activeElement) document.activeElement.blur(); true;';

/**
 * Runs `pageScript` once per document of the dashboard's own host. It is inlined, because a strict
 * Content-Security-Policy blocks `eval`, so it must have passed `findScriptSyntaxError`.
 *
 * Errors in its callbacks arrive as global events, mixed with the page's own. The stack of a page's
 * error names an http(s) file, and that of injected code does not.
 */
export function buildPageScript({ nonce, dashboardUrl, pageScript }) {
    return wrapScript(
        nonce,
        `const dashboardHosts = ${JSON.stringify(getDashboardHosts(dashboardUrl))};
        if (!dashboardHosts.includes(location.host) || window.hasRunDuskpanelScript) return;
        window.hasRunDuskpanelScript = true;

        let scriptErrorCount = 0;
        const reportScriptError = (error) => {
            scriptErrorCount += 1;
            if (scriptErrorCount > ${MAX_SCRIPT_ERRORS_PER_DOCUMENT}) return;
            postToApp({ type: 'scriptError', errorText: String(error).slice(0, 1000) });
        };
        const reportUnlessFromPage = (error) => {
            const stack = error && error.stack;
            if (stack && !/https?:\\/\\/\\S+:\\d+:\\d+/.test(stack)) reportScriptError(error);
        };
        window.addEventListener('error', (event) => reportUnlessFromPage(event.error));
        window.addEventListener('unhandledrejection', (event) => reportUnlessFromPage(event.reason));

        (async () => {
${pageScript}
        })().catch(reportScriptError);`,
    );
}
