import { z } from 'zod';
import { createStore } from 'zustand';

import { createSerialQueue } from '../../../utils/serialQueue';
import { LOG_SOURCE } from '../constants';
import { HubError } from './hubClient';

const KEYCHAIN_KEY = 'hub';

// One keychain item holds the address with its tokens, so a token cannot outlive its address.
// A null token is one that the hub has refused.
const credentialsSchema = z.object({
    hubUrl: z.string().nullable(),
    pairing: z
        .object({
            token: z.string().nullable(),
            name: z.string(),
            isBackupEnabled: z.boolean(),
        })
        .nullable(),
    session: z.object({ token: z.string().nullable(), email: z.string() }).nullable(),
});

/**
 * A zustand store of the saved `{ hubUrl, pairing, session }` and of runtime state:
 *
 * - `status`: loading, ready or unreadable.
 * - `panelConnection` and `ownerConnection`: connecting, connected or interrupted.
 * - `lastUpload`: `{ savedAt }` or `{ error }` once this panel has tried to back up.
 */
export function createHubStore({ keychain, debugLog }) {
    const store = createStore(() => ({
        hubUrl: null,
        pairing: null,
        session: null,
        status: 'loading',
        panelConnection: 'connecting',
        ownerConnection: 'connecting',
        lastUpload: null,
    }));
    const enqueue = createSerialQueue();
    const logError = (error) => debugLog.logError(LOG_SOURCE, error);

    async function loadCredentials() {
        store.setState({ status: 'loading' });
        try {
            const credentials = await keychain.readValue(KEYCHAIN_KEY, credentialsSchema);
            store.setState({ ...credentials, status: 'ready' });
        } catch (error) {
            logError(error);
            store.setState({ status: 'unreadable' });
        }
    }

    /** Applies the fields that `getChanges(state)` returns once the keychain has stored them. */
    function updateCredentials(getChanges) {
        return enqueue(async () => {
            const state = store.getState();
            const credentials = credentialsSchema.parse({ ...state, ...getChanges(state) });
            await keychain.writeValue(KEYCHAIN_KEY, credentials).catch(({ message }) => {
                throw new HubError({ code: 'keychain_failed', message });
            });
            store.setState(credentials);
        });
    }

    /** Changes the `pairing` or the `session`, unless it no longer has `token`. */
    function updateCredentialIfCurrent(kind, token, fields) {
        return updateCredentials((state) =>
            state[kind]?.token === token ? { [kind]: { ...state[kind], ...fields } } : {},
        );
    }

    /** Returns what a request or a socket needs to act as the current `pairing` or `session`. */
    function getAccess(kind) {
        const state = store.getState();
        const token = state[kind]?.token ?? null;
        return {
            hubUrl: state.hubUrl,
            token,
            onTokenRefused: () =>
                updateCredentialIfCurrent(kind, token, { token: null }).catch(logError),
        };
    }

    return { ...store, loadCredentials, updateCredentials, updateCredentialIfCurrent, getAccess };
}
