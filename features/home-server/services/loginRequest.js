import { AuthRequest } from 'expo-auth-session';

import { HomeServerError } from '../utils/homeServerError';
import { exchangeCode } from './authApi';

/** Prepares one authorization-code request, with its own `state` and PKCE verifier. */
export async function createLoginRequest(serverUrl) {
    // Home Assistant accepts a same-origin pair as it is. A custom scheme needs a hosted client page.
    const clientId = `${serverUrl}/duskpanel`;
    const redirectUri = `${clientId}/callback`;
    const request = new AuthRequest({ clientId, redirectUri });
    const authorizationEndpoint = `${serverUrl}/auth/authorize`;

    return {
        loginUrl: await request.makeAuthUrlAsync({ authorizationEndpoint }),
        isCallbackUrl: (url) => url.startsWith(`${redirectUri}?`),

        /** Verifies `state`, and resolves the credential for the code in `callbackUrl`. */
        async exchangeCallback(callbackUrl) {
            const { type, params } = request.parseReturnUrl(callbackUrl);
            if (type !== 'success' || !params.code) {
                throw new HomeServerError(
                    'invalidCallback',
                    'Callback has a wrong state or no code',
                );
            }
            const { codeVerifier } = request;
            return exchangeCode({ serverUrl, clientId, code: params.code, codeVerifier });
        },
    };
}
