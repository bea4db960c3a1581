const { createAuthProvider } = require('./authProvider');
const { createWebSocketApi } = require('./webSocketApi');

const NOT_FOUND = { status: 404, body: '404: Not Found' };
const PROVIDERS = [{ name: 'Home Assistant Local', id: null, type: 'homeassistant' }];

// These answer every request, as the ban middleware or a reverse proxy does.
const FAILURE_RESPONSES = {
    badGateway: { status: 502, body: '<html><h1>502 Bad Gateway</h1></html>' },
    banned: { status: 403, body: '403: Forbidden' },
    gatewayForbidden: { status: 403, body: '<html><h1>Access denied</h1></html>' },
    htmlPage: { status: 200, body: '<html><h1>Another web server</h1></html>' },
    notFound: NOT_FOUND,
    proxyMisconfigured: { status: 400, body: '400: Bad Request' },
};
const INACTIVE_USER_RESPONSE = {
    status: 403,
    body: { error: 'access_denied', error_description: 'User is not active' },
};

/**
 * A fake Home Assistant without a transport: startHomeServer serves it over HTTP, and screen tests
 * call it in memory. `setFailure` takes null, a key of FAILURE_RESPONSES, inactiveUser, or one of
 * closed, slow and webSocketBlocked, which the transport applies.
 */
function createHomeServer({ tokenLifetimeSec = 1800, renderPage = () => null } = {}) {
    const requests = [];
    let failure = null;
    let failedLoginCount = 0;
    const authProvider = createAuthProvider(tokenLifetimeSec);
    const webSocketApi = createWebSocketApi(authProvider, () => (failedLoginCount += 1));

    function grantTokens(form) {
        const response =
            failure === 'inactiveUser' ? INACTIVE_USER_RESPONSE : authProvider.grantTokens(form);
        if (response.status !== 200) failedLoginCount += 1;
        return response;
    }

    function revokeToken(refreshToken) {
        authProvider.revokeToken(refreshToken);
        webSocketApi.closeSockets(authProvider.isRevoked);
        return { status: 200, body: '' };
    }

    function handlePost(path, bodyText) {
        const form = Object.fromEntries(new URLSearchParams(bodyText));
        if (path === '/auth/token') return grantTokens(form);
        if (path === '/auth/revoke') return revokeToken(form.token);
        if (path === '/auth/login_flow') return authProvider.startLoginFlow(JSON.parse(bodyText));
        const [, flowId] = path.split('/auth/login_flow/');
        return flowId ? authProvider.submitLoginFlow(flowId, JSON.parse(bodyText)) : NOT_FOUND;
    }

    function handleGet(path) {
        if (path === '/auth/providers') return { status: 200, body: { providers: PROVIDERS } };
        const page = renderPage(path);
        return page ? { status: 200, body: page } : NOT_FOUND;
    }

    return {
        ...webSocketApi,
        requests,
        getRefreshTokens: authProvider.getRefreshTokens,
        isExpired: authProvider.isExpired,
        issueTokenPair: authProvider.issueTokenPair,

        /** Returns `{ status, text }`. */
        handleRequest({ method = 'GET', url, body: bodyText = '' }) {
            const path = new URL(url).pathname;
            requests.push({ url, path, bodyText });
            const { status, body } =
                FAILURE_RESPONSES[failure] ??
                (method === 'POST' ? handlePost(path, bodyText) : handleGet(path));
            return { status, text: typeof body === 'string' ? body : JSON.stringify(body) };
        },

        countRequests: (path) => requests.filter((request) => request.path === path).length,
        /** Returns how many requests would have counted toward an IP ban. */
        getFailedLoginCount: () => failedLoginCount,
        getFailure: () => failure,
        revokeAllTokens: () => authProvider.getRefreshTokens().forEach(revokeToken),
        setFailure(nextFailure) {
            failure = nextFailure;
            if (failure) webSocketApi.closeSockets();
        },
    };
}

module.exports = { createHomeServer };
