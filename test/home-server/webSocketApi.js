const HA_VERSION = '2026.9.2';

const createPanel = (urlPath, title, fields) => ({
    component_name: 'lovelace',
    url_path: urlPath,
    title,
    config: { mode: 'storage' },
    require_admin: false,
    show_in_sidebar: true,
    ...fields,
});

const PANELS = [
    createPanel('wall-panel', 'Wall panel'),
    createPanel('solar-power', 'Solar power'),
    createPanel('garden-beds', 'Garden beds', { show_in_sidebar: false }),
    createPanel('lovelace', null, { config: null }),
    createPanel('profile', null, { component_name: 'profile', config: null }),
];

// garden-beds was never saved, so it has no configuration.
const LOVELACE_CONFIGS = {
    'wall-panel': {
        views: [
            { title: 'Kitchen', path: 'kitchen' },
            { title: 'Hallway' },
            { title: 'Bedroom', path: 'bedroom' },
            { title: 'Thermostat', path: 'thermostat', subview: true },
        ],
    },
    'solar-power': { strategy: { type: 'original-states' } },
};

function runCommand({ type, url_path: urlPath }) {
    const buildSuccessResult = (result) => ({ success: true, result });
    const buildErrorResult = (code, message) => ({ success: false, error: { code, message } });
    if (type === 'supported_features') return buildSuccessResult(null);
    if (type === 'get_panels') {
        return buildSuccessResult(
            Object.fromEntries(PANELS.map((panel) => [panel.url_path, panel])),
        );
    }
    if (type !== 'lovelace/config') return buildErrorResult('unknown_command', 'Unknown command.');
    const config = LOVELACE_CONFIGS[urlPath];
    return config
        ? buildSuccessResult(config)
        : buildErrorResult('config_not_found', 'No config found.');
}

/** Home Assistant's /api/websocket protocol, over any `{ send(text), close() }` socket. */
function createWebSocketApi(authProvider, onFailedLogin) {
    const accessTokensBySocket = new Map();

    function acceptSocket(socket) {
        const sendMessage = (message) => socket.send(JSON.stringify(message));

        function authenticateSocket(accessToken) {
            if (authProvider.isRevoked(accessToken) || authProvider.isExpired(accessToken)) {
                onFailedLogin();
                sendMessage({ type: 'auth_invalid', message: 'Invalid access token or password' });
                socket.close();
            } else {
                accessTokensBySocket.set(socket, accessToken);
                sendMessage({ type: 'auth_ok', ha_version: HA_VERSION });
            }
        }

        sendMessage({ type: 'auth_required', ha_version: HA_VERSION });
        return {
            handleText(text) {
                const message = JSON.parse(text);
                if (!accessTokensBySocket.has(socket)) authenticateSocket(message.access_token);
                else sendMessage({ id: message.id, type: 'result', ...runCommand(message) });
            },
            handleClose: () => accessTokensBySocket.delete(socket),
        };
    }

    function closeSockets(matchesToken = () => true) {
        for (const [socket, accessToken] of accessTokensBySocket) {
            if (matchesToken(accessToken)) socket.close();
        }
    }

    return { acceptSocket, closeSockets };
}

module.exports = { createWebSocketApi };
