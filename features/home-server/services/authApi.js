import { z } from 'zod';

import { getUrlOrigin } from '../../../utils/httpUrl';
import { parseJson } from '../../../utils/json';
import { runWithTimeout } from '../../../utils/timeout';
import { getCredentialRef } from '../utils/credentialRef';
import { HomeServerError } from '../utils/homeServerError';

export const REQUEST_TIMEOUT_MS = 10_000;

const providersSchema = z.object({ providers: z.array(z.unknown()) });
const refusalSchema = z.object({ error: z.string() });
const refreshResponseSchema = z.object({
    access_token: z.string().min(1),
    expires_in: z.number().min(1),
    refresh_token: z.string().min(1).optional(),
});
const exchangeResponseSchema = refreshResponseSchema.required();

async function sendRequest(url, options) {
    try {
        return await runWithTimeout(REQUEST_TIMEOUT_MS, async (signal) => {
            const response = await fetch(url, { ...options, signal });
            return { status: response.status, url: response.url, text: await response.text() };
        });
    } catch (error) {
        // `fetch` has no error code that tells an untrusted certificate from a closed port.
        const code = url.startsWith('https:') ? 'unreachableOverTls' : 'unreachable';
        throw new HomeServerError(code, `Request to ${url} failed: ${error.message}`);
    }
}

function postForm(url, fields) {
    return sendRequest(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        body: new URLSearchParams(fields).toString(),
        // Following a 307 or 308 would post the token to another origin.
        redirect: 'manual',
    });
}

function getErrorCode({ status, text }, defaultCode) {
    // A gateway's own 400 and 403 pages are HTML or JSON, while Home Assistant's are plain text.
    const isPlainText = !/^\s*[<{]/.test(text);
    if (status === 403 && isPlainText) return 'banned';
    if (status === 400 && isPlainText) return 'proxyMisconfigured';
    return status >= 500 ? 'unavailable' : defaultCode;
}

function createResponseError(response, defaultCode) {
    const detail = `Request to ${response.url} returned HTTP ${response.status}`;
    return new HomeServerError(getErrorCode(response, defaultCode), detail);
}

async function requestTokens({ serverUrl, clientId }, grant, responseSchema) {
    const response = await postForm(`${serverUrl}/auth/token`, { ...grant, client_id: clientId });
    const tokens = response.status === 200 && parseJson(response.text, responseSchema);
    if (!tokens) {
        const isRefusal =
            [400, 403].includes(response.status) && parseJson(response.text, refusalSchema);
        throw createResponseError(response, isRefusal ? 'refused' : 'unavailable');
    }
    return {
        ref: getCredentialRef(serverUrl),
        serverUrl,
        clientId,
        accessToken: tokens.access_token,
        refreshToken: tokens.refresh_token ?? grant.refresh_token,
        expiresAt: Date.now() + tokens.expires_in * 1000,
    };
}

/** Resolves the origin at which Home Assistant answers, which a redirect can change. */
async function checkServer(serverUrl) {
    // An unauthenticated request to /api/ would count as a failed login.
    const response = await sendRequest(`${serverUrl}/auth/providers`);
    if (parseJson(response.text, providersSchema)) return getUrlOrigin(response.url);
    throw createResponseError(response, 'notHomeAssistant');
}

/** Checks `candidateUrls` in order. If all fail, prefers an HTTP error to a connection error. */
export async function findServer(candidateUrls) {
    const errors = [];
    for (const candidateUrl of candidateUrls) {
        try {
            return await checkServer(candidateUrl);
        } catch (error) {
            errors.push(error);
        }
    }
    throw errors.findLast((error) => !error.code.startsWith('unreachable')) ?? errors[0];
}

/** Resolves the credential for an authorization code. */
export function exchangeCode({ code, codeVerifier, ...client }) {
    const grant = { grant_type: 'authorization_code', code, code_verifier: codeVerifier };
    return requestTokens(client, grant, exchangeResponseSchema);
}

/** Resolves `credential` with a new access token. */
export function refreshCredential(credential) {
    const grant = { grant_type: 'refresh_token', refresh_token: credential.refreshToken };
    return requestTokens(credential, grant, refreshResponseSchema);
}

export async function revokeCredential({ serverUrl, refreshToken }) {
    const response = await postForm(`${serverUrl}/auth/revoke`, { token: refreshToken });
    if (response.status !== 200) throw createResponseError(response, 'unavailable');
}
