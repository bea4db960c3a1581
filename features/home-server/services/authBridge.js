import { z } from 'zod';

import { getUrlOrigin } from '../../../utils/httpUrl';
import { parseJson } from '../../../utils/json';
import { buildCallbackScript, buildProbeScript } from '../utils/bridgeScripts';

export const FIRST_MESSAGE_TIMEOUT_MS = 20_000;
export const CONNECTION_TIMEOUT_MS = 30_000;

const KIOSK_MODE_COMMAND = {
    id: 1,
    type: 'command',
    command: 'kiosk_mode/set',
    payload: { enable: true },
};

const messageSchema = z.object({
    bridgeNonce: z.string(),
    method: z.enum(['getExternalAuth', 'revokeExternalAuth', 'externalBus', 'reportState']),
    payload: z.looseObject({}),
    isConnectionExpected: z.boolean(),
});

/**
 * The app's half of the external-auth bridge, for one web view whose documents run
 * `buildBridgeScript(serverUrl, nonce)`. It answers the frontend and watches its connection,
 * because the frontend's own error screens load with HTTP 200.
 */
export function createAuthBridge({
    serverUrl,
    nonce,
    credentialStore,
    injectScript,
    reloadPage,
    onFailure,
}) {
    let firstMessageTimeout = null;
    let connectionTimeout = null;
    let isConnected = false;
    let hasReloaded = false;
    let isStopped = false;

    function callPage(callbackName, ...values) {
        if (!isStopped) injectScript(buildCallbackScript(serverUrl, callbackName, values));
    }

    function clearConnectionTimeout() {
        clearTimeout(connectionTimeout);
        connectionTimeout = null;
    }

    function clearTimeouts() {
        clearTimeout(firstMessageTimeout);
        clearConnectionTimeout();
    }

    // A frontend that started before the bridge was defined never looks for it again.
    function handleFirstMessageTimeout() {
        if (hasReloaded) {
            onFailure();
        } else {
            hasReloaded = true;
            reloadPage();
        }
    }

    function trackConnection({ payload: busMessage, isConnectionExpected }) {
        if (busMessage.type === 'config/get') isConnected = false;
        if (busMessage.type === 'connection-status') {
            isConnected = busMessage.payload?.event === 'connected';
        }
        if (isConnected || !isConnectionExpected) clearConnectionTimeout();
        else connectionTimeout ??= setTimeout(onFailure, CONNECTION_TIMEOUT_MS);
    }

    async function handleTokenRequest({ force }) {
        try {
            const options = { isRefreshForced: force === true };
            const token = await credentialStore.getAccessToken(serverUrl, options);
            const reply = { access_token: token.accessToken, expires_in: token.expiresInSec };
            callPage('externalAuthSetToken', true, reply);
        } catch {
            callPage('externalAuthSetToken', false);
        }
    }

    function handleLogout() {
        credentialStore.signOut(serverUrl);
        callPage('externalAuthRevokeToken', true);
    }

    function handleBusMessage({ id, type }) {
        if (type === 'config/get') {
            callPage('externalBus', { id, type: 'result', success: true, result: {} });
        }
        // Any earlier, the frontend rejects the command as unknown.
        if (type === 'frontend/loaded') callPage('externalBus', KIOSK_MODE_COMMAND);
    }

    return {
        handleMessage({ url, data }) {
            // Any frame can post, and old Android web views report the top page's URL for it.
            const message = getUrlOrigin(url) === serverUrl ? parseJson(data, messageSchema) : null;
            if (message?.bridgeNonce !== nonce) return;

            clearTimeout(firstMessageTimeout);
            hasReloaded = false;
            trackConnection(message);
            if (message.method === 'getExternalAuth') handleTokenRequest(message.payload);
            if (message.method === 'revokeExternalAuth') handleLogout();
            if (message.method === 'externalBus') handleBusMessage(message.payload);
        },

        handleDocumentReady(url) {
            clearTimeouts();
            if (getUrlOrigin(url) !== serverUrl) return;
            firstMessageTimeout = setTimeout(handleFirstMessageTimeout, FIRST_MESSAGE_TIMEOUT_MS);
            // An earlier message could have come from this document or from the previous one.
            injectScript(buildProbeScript(serverUrl));
        },

        stop() {
            isStopped = true;
            clearTimeouts();
        },
    };
}
