import { io } from 'socket.io-client';

import { getBackoffDelay } from '../../../utils/backoff';

const RECONNECT_BACKOFF = { initialMs: 1000, maxMs: 30_000 };
const HANDSHAKE_TIMEOUT_MS = 15_000;
const FINAL_REFUSAL_CODES = ['invalid_token', 'wrong_token_kind'];

/** The jitter keeps the panels of a restarted hub from all reconnecting at once. */
function getReconnectDelay(failureCount) {
    return getBackoffDelay(failureCount, RECONNECT_BACKOFF) * (0.5 + Math.random() / 2);
}

/**
 * Keeps a socket connected until it is closed or the hub refuses its token. Socket.IO's own
 * reconnection is off, because it stops after a server-side disconnect or a temporary refusal.
 *
 * @param {object} options
 * @param {{ hubUrl: string, token: string, onTokenRefused: () => void }} options.access
 * @param {'/panel' | '/owner'} options.namespace
 * @param {Record<string, Function>} options.eventHandlers By the name of the server's event.
 * @param {(isConnected: boolean) => void} options.onConnectionChange Also called for each failed attempt.
 * @param {import('../../../services/deviceServices').DeviceServices} options.services
 */
export function openHubSocket({ access, namespace, eventHandlers, onConnectionChange, services }) {
    const { origin, pathname } = new URL(`${access.hubUrl}/socket.io`);
    const socket = io(origin + namespace, {
        path: pathname,
        auth: { token: access.token },
        transports: ['websocket'],
        forceNew: true,
        autoConnect: false,
        reconnection: false,
    });
    let failureCount = 0;
    let isBackingOff = false;
    let timeout;

    function connectSocket() {
        isBackingOff = false;
        clearTimeout(timeout);
        // Socket.IO's timeout covers only the transport, not an unanswered namespace handshake.
        timeout = setTimeout(scheduleReconnect, HANDSHAKE_TIMEOUT_MS);
        socket.connect();
    }

    function scheduleReconnect() {
        socket.disconnect();
        failureCount += 1;
        isBackingOff = true;
        clearTimeout(timeout);
        timeout = setTimeout(connectSocket, getReconnectDelay(failureCount));
        onConnectionChange(false);
    }

    function skipBackoff(isAvailable) {
        if (isAvailable && isBackingOff) connectSocket();
    }

    const subscriptions = [
        services.network.onChange(skipBackoff),
        services.appLifecycle.onChange(skipBackoff),
    ];

    function closeSocket() {
        clearTimeout(timeout);
        subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
        socket.off();
        socket.disconnect();
    }

    socket.on('connect', () => {
        failureCount = 0;
        clearTimeout(timeout);
        onConnectionChange(true);
    });
    socket.on('connect_error', (error) => {
        if (FINAL_REFUSAL_CODES.includes(error.message)) {
            closeSocket();
            access.onTokenRefused();
        } else {
            scheduleReconnect();
        }
    });
    socket.on('disconnect', scheduleReconnect);
    for (const [eventName, handler] of Object.entries(eventHandlers)) socket.on(eventName, handler);
    connectSocket();

    return {
        closeSocket,
        /** Drops the event while disconnected, where Socket.IO would buffer it without a limit. */
        emitEvent(eventName, payload, onAcknowledged) {
            if (socket.connected) socket.emit(eventName, payload, onAcknowledged);
        },
    };
}
