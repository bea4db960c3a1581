import { z } from 'zod';

import { createSerialQueue } from '../../../utils/serialQueue';
import { getCredentialRef } from '../utils/credentialRef';
import { HomeServerError } from '../utils/homeServerError';

const credentialSchema = z.object({
    ref: z.string(),
    serverUrl: z.string(),
    clientId: z.string(),
    accessToken: z.string(),
    refreshToken: z.string(),
    expiresAt: z.number(),
    isInvalid: z.boolean().optional(),
});

export const getCredentialKey = (serverUrl) => `homeCredential.${getCredentialRef(serverUrl)}`;

/** Credentials in the keychain. Calls run in order, so a slow write cannot undo a removal. */
export function createCredentialStorage(keychain) {
    const enqueue = createSerialQueue();

    function accessItem(serverUrl, operation) {
        return enqueue(() => operation(getCredentialKey(serverUrl))).catch((error) => {
            const detail = `Keychain access for ${serverUrl} failed: ${error.message}`;
            throw new HomeServerError('keychain', detail);
        });
    }

    return {
        readCredential: (serverUrl) =>
            accessItem(serverUrl, (key) => keychain.readValue(key, credentialSchema)),
        writeCredential: (credential) =>
            accessItem(credential.serverUrl, (key) => keychain.writeValue(key, credential)),
        removeCredential: (serverUrl) => accessItem(serverUrl, keychain.removeValue),
    };
}
