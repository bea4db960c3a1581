import { getBackoffDelay } from '../../../utils/backoff';
import { refreshCredential } from './authApi';

const REFRESH_MARGIN_MS = 5 * 60_000;
const RETRY_BACKOFF = { initialMs: 5000, maxMs: 5 * 60_000 };
// A token with less time left could expire on its way to the server, which is a failed login.
const MIN_VALIDITY_MS = 10_000;

/**
 * Keeps one credential's access token valid, with one request at a time, until `stop` or a refusal.
 * After `stop` it calls neither `onRefresh(credential)` nor `onError(error)`.
 */
export function startTokenRefresher(initialCredential, { onRefresh, onError }) {
    let credential = initialCredential;
    let pendingRefresh = null;
    let refreshTimeout = null;
    let failureCount = 0;
    let isStopped = false;

    const getValidityMs = () => credential.expiresAt - Date.now();
    // Half the validity applies to a lifetime so short that the margin would cause a request loop.
    const getRefreshDelay = () =>
        Math.max(getValidityMs() - REFRESH_MARGIN_MS, getValidityMs() / 2, 0);

    function scheduleRefresh(delayMs) {
        if (!isStopped) refreshTimeout = setTimeout(refreshInBackground, delayMs);
    }

    async function sendRefresh() {
        clearTimeout(refreshTimeout);
        try {
            credential = await refreshCredential(credential);
        } catch (error) {
            // A refusal stays as `pendingRefresh`, because each repeat counts toward an IP ban.
            if (!error.needsSignIn) {
                pendingRefresh = null;
                failureCount += 1;
                scheduleRefresh(getBackoffDelay(failureCount, RETRY_BACKOFF));
            }
            if (!isStopped) onError(error);
            throw error;
        }
        pendingRefresh = null;
        failureCount = 0;
        scheduleRefresh(getRefreshDelay());
        if (!isStopped) onRefresh(credential);
    }

    function refreshToken() {
        pendingRefresh ??= sendRefresh();
        return pendingRefresh;
    }

    function refreshInBackground() {
        // `onError` has reported the failure.
        refreshToken().catch(() => {});
    }

    scheduleRefresh(getRefreshDelay());

    return {
        getCredential: () => credential,
        refreshInBackground,

        async getAccessToken({ isRefreshForced = false } = {}) {
            if (isRefreshForced || getValidityMs() < MIN_VALIDITY_MS) await refreshToken();
            const expiresInSec = Math.floor(getValidityMs() / 1000);
            return { accessToken: credential.accessToken, expiresInSec };
        },

        retryFailedRefresh() {
            if (failureCount === 0) return;
            // A network that has only just returned often fails once more, so the backoff restarts.
            failureCount = 0;
            refreshInBackground();
        },

        stop() {
            isStopped = true;
            clearTimeout(refreshTimeout);
        },
    };
}
