/** The `source` of this feature's entries in the debug log. */
export const LOG_SOURCE = 'Home Assistant';

/**
 * errorText.js lists each `code` with its explanation. The message is logged, so `detail` never
 * holds a response body.
 */
export class HomeServerError extends Error {
    constructor(code, detail) {
        super(`${detail} (${code})`);
        this.name = 'HomeServerError';
        this.code = code;
        /** Whether only a new sign-in helps. Every other failure leaves the credential valid. */
        this.needsSignIn = code === 'refused' || code === 'signedOut';
    }
}
