// Uses the external-auth bridge in the same order as Home Assistant's frontend. It runs in a browser
// and in the Jest web view, and publishes its progress as `window.frontendState`.
(function startFrontend() {
    const RECONNECT_DELAY_MS = 1000;
    const state = { isConnected: false, isSidebarHidden: false, connectionCount: 0 };
    let token = { value: null, expiresAt: 0 };
    let messageCount = 0;

    window.frontendState = state;
    const { externalApp } = window;
    // The real frontend also looks only once.
    if (!externalApp) return;

    function updateState(fields) {
        Object.assign(state, fields);
        window.renderFrontend?.(state);
    }

    function sendBusMessage(type, payload) {
        messageCount += 1;
        externalApp.externalBus(JSON.stringify({ type, payload, id: messageCount }));
    }

    function requestToken(options) {
        externalApp.getExternalAuth(
            JSON.stringify({ callback: 'externalAuthSetToken', ...options }),
        );
    }

    function connectToServer() {
        if (Date.now() < token.expiresAt) openSocket();
        else requestToken();
    }

    function openSocket() {
        const socket = new WebSocket(`${location.origin.replace('http', 'ws')}/api/websocket`);
        let isAuthInvalid = false;

        socket.addEventListener('message', ({ data }) => {
            const { type } = JSON.parse(data);
            isAuthInvalid = type === 'auth_invalid';
            if (type === 'auth_required') {
                socket.send(JSON.stringify({ type: 'auth', access_token: token.value }));
            }
            if (type === 'auth_ok') {
                updateState({ isConnected: true, connectionCount: state.connectionCount + 1 });
                sendBusMessage('connection-status', { event: 'connected' });
                if (state.connectionCount === 1) sendBusMessage('frontend/loaded');
            }
        });

        socket.addEventListener('close', () => {
            if (state.isConnected) sendBusMessage('connection-status', { event: 'disconnected' });
            updateState({ isConnected: false });
            if (isAuthInvalid) {
                sendBusMessage('connection-status', { event: 'auth-invalid' });
                requestToken({ force: true });
            } else {
                setTimeout(connectToServer, RECONNECT_DELAY_MS);
            }
        });
    }

    window.externalAuthSetToken = (isSuccess, reply) => {
        if (isSuccess) {
            token = { value: reply.access_token, expiresAt: Date.now() + reply.expires_in * 1000 };
            openSocket();
        } else {
            setTimeout(connectToServer, RECONNECT_DELAY_MS);
        }
    };

    window.externalBus = ({ id, type, command, payload }) => {
        if (type === 'result' && id === 1) connectToServer();
        if (command === 'kiosk_mode/set' && state.connectionCount > 0) {
            updateState({ isSidebarHidden: payload.enable });
        }
    };

    sendBusMessage('config/get');
})();
