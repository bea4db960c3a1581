import testLogins from '../../dev/testLogins.json';
import { createAuthProvider } from './authProvider';

// The example pair from RFC 7636.
const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const REQUEST = {
    client_id: 'http://ha.local/app',
    redirect_uri: 'http://ha.local/app/callback',
    code_challenge: 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
    code_challenge_method: 'S256',
};

const provider = createAuthProvider(1800);

function submitLogin(fields) {
    const { body } = provider.startLoginFlow({ ...REQUEST, ...fields });
    return provider.submitLoginFlow(body.flow_id, testLogins.homeAssistant);
}

function exchangeCode(code, codeVerifier) {
    const form = { client_id: REQUEST.client_id, code, code_verifier: codeVerifier };
    return provider.grantTokens({ grant_type: 'authorization_code', ...form });
}

test.each(['duskpanel://callback', 'http://ha.local:8202/callback'])(
    'refuses the redirect URI %s',
    (redirectUri) => {
        expect(submitLogin({ redirect_uri: redirectUri }).status).toBe(403);
    },
);

test('refuses the plain challenge method', () => {
    expect(provider.startLoginFlow({ ...REQUEST, code_challenge_method: 'plain' }).status).toBe(
        400,
    );
});

test.each([
    ['wrong', 'invalid_grant'],
    [undefined, 'invalid_request'],
])('refuses the verifier %s with %s', (codeVerifier, error) => {
    const response = exchangeCode(submitLogin().body.result, codeVerifier);
    expect(response).toMatchObject({ status: 400, body: { error } });
});

test('accepts a code once', () => {
    const code = submitLogin().body.result;
    expect(exchangeCode(code, CODE_VERIFIER).status).toBe(200);
    expect(exchangeCode(code, CODE_VERIFIER).status).toBe(400);
});

test('refuses a refresh whose client_id differs by a trailing slash', () => {
    const { refresh_token } = provider.issueTokenPair(REQUEST.client_id);
    const form = { grant_type: 'refresh_token', refresh_token, client_id: `${REQUEST.client_id}/` };
    expect(provider.grantTokens(form).body.error).toBe('invalid_request');
});
