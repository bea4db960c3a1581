import { EventEmitter } from 'node:events';

import { assertSocketMessage } from './hubContract';

/** The part of socket.io-client's Socket that the app uses, with the hub's end under `hubSide`. */
export function createFakeSocket(url, { auth }, state) {
    const { pathname: namespace } = new URL(url);
    const emitter = new EventEmitter();
    let handshakeTimeout;

    function completeHandshake() {
        if (state.availability === 'unresponsive') return;
        if (state.availability === 'down') {
            emitter.emit('connect_error', new Error('websocket error'));
        } else if (state.revokedTokens.has(auth.token)) {
            emitter.emit('connect_error', new Error('invalid_token'));
        } else {
            socket.connected = true;
            emitter.emit('connect');
        }
    }

    function closeConnection(reason) {
        clearTimeout(handshakeTimeout);
        if (!socket.connected) return;
        socket.connected = false;
        emitter.emit('disconnect', reason);
    }

    const socket = {
        connected: false,
        on: (eventName, listener) => emitter.on(eventName, listener),
        off: () => emitter.removeAllListeners(),
        disconnect: () => closeConnection('io client disconnect'),
        connect() {
            state.connectTimes.push(Date.now());
            handshakeTimeout = setTimeout(completeHandshake, 0);
        },
        emit(eventName, payload, acknowledge) {
            assertSocketMessage({ namespace, eventName, part: 'payload', value: payload });
            state.socketEvents.push({ eventName, payload });
            acknowledge({ ok: true });
        },
        hubSide: {
            namespace,
            disconnectClient: () => closeConnection('io server disconnect'),
            /** Returns the client's acknowledgement, if it sent one. */
            emitEvent(eventName, payload) {
                assertSocketMessage({ namespace, eventName, part: 'payload', value: payload });
                let acknowledgement;
                emitter.emit(eventName, payload, (value) => {
                    assertSocketMessage({ namespace, eventName, part: 'acknowledgement', value });
                    acknowledgement = value;
                });
                return acknowledgement;
            },
            /** Emits an event that server/openapi.json does not describe, as a newer hub may. */
            emitUnvalidatedEvent: (eventName, payload, acknowledge) =>
                emitter.emit(eventName, payload, acknowledge),
        },
    };
    return socket;
}
