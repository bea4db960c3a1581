const { createHash, randomBytes } = require('node:crypto');

const { homeAssistant: TEST_LOGIN } = require('../../dev/testLogins.json');

const createSecret = () => randomBytes(16).toString('hex');
const isClientId = (clientId) => /^https?:\/\/./.test(clientId);
const getSchemeAndHost = (url) => String(url).split('/', 3).join('/');
const refuseLogin = (status, message) => ({ status, body: { message } });
const refuseGrant = (error, description) => ({
    status: 400,
    body: { error, error_description: description },
});

function checkCodeVerifier(challenge, verifier) {
    if (!challenge && !verifier) return null;
    if (!verifier) return refuseGrant('invalid_request', 'Code verifier required');
    if (!challenge) {
        return refuseGrant(
            'invalid_request',
            'Code verifier provided but no code challenge was present',
        );
    }
    const isMatch = createHash('sha256').update(verifier).digest('base64url') === challenge;
    return isMatch ? null : refuseGrant('invalid_grant', 'Invalid code verifier');
}

/** Home Assistant's login flow and token rules. Each endpoint returns `{ status, body }`. */
function createAuthProvider(tokenLifetimeSec) {
    const flowsById = new Map();
    const flowsByCode = new Map();
    const clientIdsByRefreshToken = new Map();
    const grantsByAccessToken = new Map();

    function issueAccessToken(refreshToken, lifetimeSec = tokenLifetimeSec) {
        const accessToken = `access-${createSecret()}`;
        const expiresAt = Date.now() + lifetimeSec * 1000;
        grantsByAccessToken.set(accessToken, { refreshToken, expiresAt });
        return { access_token: accessToken, token_type: 'Bearer', expires_in: lifetimeSec };
    }

    function issueTokenPair(clientId, lifetimeSec) {
        const refreshToken = `refresh-${createSecret()}`;
        clientIdsByRefreshToken.set(refreshToken, clientId);
        return { ...issueAccessToken(refreshToken, lifetimeSec), refresh_token: refreshToken };
    }

    function startLoginFlow(flow) {
        if (!isClientId(flow.client_id)) return refuseLogin(400, 'Invalid client id');
        if (flow.code_challenge && flow.code_challenge_method !== 'S256') {
            return refuseLogin(400, 'Transform algorithm not supported');
        }
        const flowId = createSecret();
        flowsById.set(flowId, flow);
        return { status: 200, body: { type: 'form', flow_id: flowId, errors: {} } };
    }

    function submitLoginFlow(flowId, { username, password }) {
        const flow = flowsById.get(flowId);
        if (!flow) return refuseLogin(404, 'Invalid flow specified');
        if (username !== TEST_LOGIN.username || password !== TEST_LOGIN.password) {
            const errors = { base: 'invalid_auth' };
            return { status: 200, body: { type: 'form', flow_id: flowId, errors } };
        }
        if (getSchemeAndHost(flow.redirect_uri) !== getSchemeAndHost(flow.client_id)) {
            return refuseLogin(403, 'Invalid redirect URI');
        }
        const code = createSecret();
        flowsById.delete(flowId);
        flowsByCode.set(code, flow);
        return { status: 200, body: { type: 'create_entry', flow_id: flowId, result: code } };
    }

    function exchangeCode({ client_id: clientId, code, code_verifier: verifier }) {
        if (!isClientId(clientId)) return refuseGrant('invalid_request', 'Invalid client id');
        const flow = flowsByCode.get(code);
        if (flow?.client_id !== clientId) return refuseGrant('invalid_request', 'Invalid code');
        flowsByCode.delete(code);
        const refusal = checkCodeVerifier(flow.code_challenge, verifier);
        return refusal ?? { status: 200, body: issueTokenPair(clientId) };
    }

    function refreshAccessToken({ client_id: clientId, refresh_token: refreshToken }) {
        if (!refreshToken) return refuseGrant('invalid_request');
        const expectedClientId = clientIdsByRefreshToken.get(refreshToken);
        if (!expectedClientId) return refuseGrant('invalid_grant');
        if (clientId !== expectedClientId) return refuseGrant('invalid_request');
        return { status: 200, body: issueAccessToken(refreshToken) };
    }

    return {
        issueTokenPair,
        startLoginFlow,
        submitLoginFlow,
        grantTokens(form) {
            if (form.grant_type === 'authorization_code') return exchangeCode(form);
            if (form.grant_type === 'refresh_token') return refreshAccessToken(form);
            return refuseGrant('unsupported_grant_type');
        },
        getRefreshTokens: () => [...clientIdsByRefreshToken.keys()],
        revokeToken: (refreshToken) => clientIdsByRefreshToken.delete(refreshToken),
        isRevoked: (accessToken) =>
            !clientIdsByRefreshToken.has(grantsByAccessToken.get(accessToken)?.refreshToken),
        isExpired: (accessToken) => Date.now() >= grantsByAccessToken.get(accessToken).expiresAt,
    };
}

module.exports = { createAuthProvider };
