import { LOG_SOURCE } from '../constants';
import { createOwnerApi, createPanelApi, createPublicApi } from './hubApi';

/** The actions that change this device's hub credentials. Each rejects with a HubError. */
export function createHubActions({ hubStore, debugLog }) {
    const logError = (error) => debugLog.logError(LOG_SOURCE, error);

    /** Discards a token whose response arrived after the address was changed from `issuerUrl`. */
    function saveIssuedToken(issuerUrl, credentials) {
        return hubStore.updateCredentials(({ hubUrl }) =>
            hubUrl === issuerUrl ? credentials : {},
        );
    }

    function revokeSession({ hubUrl, token }) {
        if (token) createOwnerApi({ hubUrl, token }).deleteSession().catch(logError);
    }

    function setHubUrl(hubUrl) {
        return hubStore.updateCredentials(() => ({ hubUrl, pairing: null, session: null }));
    }

    async function signIn({ email, password }) {
        const { hubUrl } = hubStore.getState();
        const { token, account } = await createPublicApi(hubUrl).createSession({ email, password });
        await saveIssuedToken(hubUrl, { session: { token, email: account.email } });
    }

    async function redeemPairingCode(hubUrl, { code, name, isBackupEnabled }) {
        const { token, panel } = await createPublicApi(hubUrl).redeemPairingCode({ code, name });
        const pairing = { token, name: panel.name, isBackupEnabled };
        await saveIssuedToken(hubUrl, { pairing, session: null });
    }

    /**
     * Removes the session from the keychain before any request, so that an unreachable hub cannot
     * leave it on the device. `sendFinalRequests(ownerApi)` runs before the hub revokes it.
     */
    async function endSession(sendFinalRequests) {
        const access = hubStore.getAccess('session');
        try {
            await hubStore.updateCredentials(() => ({ session: null }));
            await sendFinalRequests?.(createOwnerApi(access));
        } finally {
            revokeSession(access);
        }
    }

    return {
        async connectHub(hubUrl) {
            await createPublicApi(hubUrl).checkHealth();
            await setHubUrl(hubUrl);
        },

        forgetHub: () => setHubUrl(null),

        signIn,

        requestResetCode: (fields) =>
            createPublicApi(hubStore.getState().hubUrl).requestResetCode(fields),

        async resetPassword({ email, code, newPassword }) {
            const publicApi = createPublicApi(hubStore.getState().hubUrl);
            await publicApi.resetPassword({ email, code, newPassword });
            // The code is spent, so a failure from here on must not be reported as a failed reset.
            await signIn({ email, password: newPassword }).catch(logError);
        },

        signOut: () => endSession(),

        /** Pairs this device and ends the owner's session. A signed-in owner needs no `code`. */
        async pairDevice({ code: typedCode, ...fields }) {
            const access = hubStore.getAccess('session');
            const code = typedCode ?? (await createOwnerApi(access).createPairingCode()).code;
            await redeemPairingCode(access.hubUrl, { code, ...fields });
            revokeSession(access);
        },

        /** Ends the owner's session, pairs this device, and unpairs `replacedPanelId` if given. */
        pairRestoredDevice({ name, replacedPanelId }) {
            const { hubUrl } = hubStore.getState();
            return endSession(async (ownerApi) => {
                const { code } = await ownerApi.createPairingCode();
                await redeemPairingCode(hubUrl, { code, name, isBackupEnabled: true });
                if (replacedPanelId) await ownerApi.unpairPanel(replacedPanelId).catch(logError);
            });
        },

        /** Always deletes the token from the keychain. Resolves whether the hub revoked it. */
        async unpairDevice() {
            const panelApi = createPanelApi(hubStore.getAccess('pairing'));
            await hubStore.updateCredentials(() => ({ pairing: null }));
            return panelApi.deletePairing().then(
                () => true,
                (error) => error.code === 'invalid_token',
            );
        },

        setBackupEnabled(isBackupEnabled) {
            const { token } = hubStore.getAccess('pairing');
            return hubStore.updateCredentialIfCurrent('pairing', token, { isBackupEnabled });
        },
    };
}
