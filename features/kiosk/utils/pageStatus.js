import { getBackoffDelay } from '../../../utils/backoff';
import { CRASH_BACKOFF, RETRY_DELAY_MS } from '../constants';

const NEW_VIEW_STATE = {
    /** loading, loaded, reloading (the old document is still on screen) or failed. */
    phase: 'loading',
    /** A 4xx status whose document has not been seen yet. */
    pendingStatusCode: null,
    /** The native load event came, and neither an error nor the document's own report followed. */
    hasUnconfirmedLoad: false,
    isReloadDue: false,
    currentUrl: null,
    /** Where the dashboard's address led, after redirects, before anyone navigated. */
    startPageUrl: null,
    hasUserNavigated: false,
};

export const INITIAL_PAGE_STATUS = {
    ...NEW_VIEW_STATE,
    /** `{ code, statusCode }`. It stays through a retry, so that the error card does not blink. */
    error: null,
    /** The React key of the web view. A new value mounts a new view at the dashboard's address. */
    viewKey: 0,
    crashCount: 0,
};

export function isRendererError(error) {
    return error?.code === 'crashed' || error?.code === 'frozen';
}

/** Returns the delay before the automatic retry, or null when none is due. */
export function getRetryDelay({ phase, error, crashCount }) {
    if (phase !== 'failed' || error.code === 'signInRequired') return null;
    return isRendererError(error) ? getBackoffDelay(crashCount, CRASH_BACKOFF) : RETRY_DELAY_MS;
}

/** A load that timed out may still complete. After any other failure the view is discarded. */
export function hasLiveView({ phase, error }) {
    return phase !== 'failed' || error.code === 'timeout';
}

function remountView(status) {
    return { ...status, ...NEW_VIEW_STATE, viewKey: status.viewKey + 1 };
}

function retryLoad(status) {
    return status.error?.code === 'signInRequired' ? status : remountView(status);
}

function failPage(status, error) {
    const crashCount = status.crashCount + (isRendererError(error) ? 1 : 0);
    return { ...status, phase: 'failed', error, crashCount, hasUnconfirmedLoad: false };
}

function completeLoad(status, isHtml) {
    // Login pages answer 401 or 403 in HTML, while a restarting proxy answers 404 in plain text.
    if (status.pendingStatusCode && !isHtml) {
        return failPage(status, { code: 'httpError', statusCode: status.pendingStatusCode });
    }
    return {
        ...status,
        phase: 'loaded',
        error: null,
        pendingStatusCode: null,
        hasUnconfirmedLoad: false,
    };
}

function reduceViewEvent(status, event) {
    switch (event.type) {
        case 'failureDetected':
            return failPage(status, { code: event.code });
        case 'loadTimeoutElapsed':
            // The timer can fire between a completed load and the render that cancels it.
            return status.phase === 'loaded' ? status : failPage(status, { code: 'timeout' });
        case 'httpErrorReceived':
            return event.statusCode >= 500
                ? failPage(status, { code: 'httpError', statusCode: event.statusCode })
                : { ...status, pendingStatusCode: event.statusCode };
        case 'documentReady':
            return completeLoad(status, event.isHtml);
        case 'loadEventReceived':
            // This event alone proves nothing: Android sends it just before an error, and iOS for
            // each history change. It matters for documents that run no script, such as a PDF.
            if (status.phase === 'loaded' && !status.pendingStatusCode) return status;
            return { ...status, hasUnconfirmedLoad: true };
        case 'loadSettled':
            return status.hasUnconfirmedLoad ? completeLoad(status, false) : status;
        case 'urlChanged': {
            if (event.url === status.currentUrl) return status;
            const hasUserNavigated =
                status.hasUserNavigated || (event.isInteracting && status.currentUrl !== null);
            const startPageUrl = hasUserNavigated ? status.startPageUrl : event.url;
            return { ...status, currentUrl: event.url, startPageUrl, hasUserNavigated };
        }
        default:
            throw new Error(`Unknown page event type: ${event.type}`);
    }
}

export function reducePageStatus(status, event) {
    switch (event.type) {
        case 'retryRequested':
            return status.error ? retryLoad(status) : status;
        case 'networkRestored':
            return status.phase === 'loaded' ? status : retryLoad(status);
        case 'reloadRequested':
            return status.phase === 'loaded'
                ? { ...status, phase: 'reloading', isReloadDue: false }
                : retryLoad(status);
        case 'startPageRequested':
            return retryLoad(status);
        case 'reloadIntervalElapsed':
            return { ...status, isReloadDue: true };
        case 'stablePeriodElapsed':
            return { ...status, crashCount: 0 };
        case 'credentialInvalidated':
            return failPage(status, { code: 'signInRequired' });
        case 'credentialAvailable':
            if (status.error?.code !== 'signInRequired') return status;
            return remountView({ ...status, error: null });
        default:
            return hasLiveView(status) ? reduceViewEvent(status, event) : status;
    }
}
