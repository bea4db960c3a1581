import createClient from 'openapi-fetch';
import { z } from 'zod';

import { runWithTimeout } from '../../../utils/timeout';

// Longer than the 5 s for which the hub waits for a panel's acknowledgement.
export const REQUEST_TIMEOUT_MS = 10_000;

const errorBodySchema = z.object({
    code: z.string(),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.array(z.string())).optional(),
});

/** `code` is one of the API's error codes, or unreachable, timeout, redirected or not_a_hub. */
export class HubError extends Error {
    constructor({ code, message, fieldErrors = {} }) {
        super(message);
        this.code = code;
        this.fieldErrors = fieldErrors;
    }
}

/** Classifies a response that came from a reverse proxy or another server instead of the hub. */
function getForeignResponseCode({ status }) {
    if (status >= 500) return 'unreachable';
    return status >= 400 ? 'not_a_hub' : 'redirected';
}

function createResponseError(response, body) {
    return new HubError(
        errorBodySchema.safeParse(body).data ?? {
            code: getForeignResponseCode(response),
            message: `Unexpected response with HTTP status ${response.status}.`,
        },
    );
}

function createTransportError(error, signal) {
    if (signal.aborted) {
        return new HubError({
            code: 'timeout',
            message: `No response in ${REQUEST_TIMEOUT_MS} ms.`,
        });
    }
    const code = error.name === 'SyntaxError' ? 'not_a_hub' : 'unreachable';
    return new HubError({ code, message: error.message });
}

/**
 * Returns `sendRequest(method, path, options)`, which takes openapi-fetch's arguments, resolves the
 * response body and rejects with a HubError.
 *
 * @param {{ hubUrl: string, token?: string, onTokenRefused?: () => void }} access
 */
export function createHubClient({ hubUrl, token, onTokenRefused }) {
    /** @type {import('openapi-fetch').Client<import('../api').paths>} */
    const client = createClient({
        baseUrl: hubUrl,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        // Following a redirect could send a token or a password to another host.
        fetch: (request) => fetch(request, { redirect: 'manual' }),
    });

    return async function sendRequest(method, path, options) {
        const { data, error, response } = await runWithTimeout(REQUEST_TIMEOUT_MS, (signal) =>
            client
                .request(method, path, { ...options, signal })
                .catch((cause) => Promise.reject(createTransportError(cause, signal))),
        );
        if (response.ok) return data;

        const hubError = createResponseError(response, error);
        if (hubError.code === 'invalid_token') onTokenRefused?.();
        throw hubError;
    };
}
