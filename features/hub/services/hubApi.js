import { createHubClient, HubError } from './hubClient';

/** @typedef {import('../api').components['schemas']} Schemas */

/** Operations that need no token. */
export function createPublicApi(hubUrl) {
    const sendRequest = createHubClient({ hubUrl });
    return {
        /** Rejects unless a working hub answers at `hubUrl`. */
        async checkHealth() {
            const health = await sendRequest('get', '/api/v1/health').catch((error) => {
                // The hub answers not_found when `hubUrl` has a wrong path prefix.
                if (error.code !== 'not_found') throw error;
            });
            if (health?.service === 'duskpanel-hub') return;
            throw new HubError({ code: 'not_a_hub', message: '`service` is not duskpanel-hub.' });
        },
        /** @type {(body: Schemas['SignIn']) => Promise<Schemas['Session']>} */
        createSession: (body) => sendRequest('post', '/api/v1/session', { body }),
        /** @type {(body: Schemas['ResetCodeRequest']) => Promise<void>} */
        requestResetCode: (body) => sendRequest('post', '/api/v1/password-reset/code', { body }),
        /** @type {(body: Schemas['PasswordReset']) => Promise<void>} */
        resetPassword: (body) => sendRequest('post', '/api/v1/password-reset', { body }),
        /** @type {(body: Schemas['PairingRequest']) => Promise<Schemas['Pairing']>} */
        redeemPairingCode: (body) => sendRequest('post', '/api/v1/panel', { body }),
    };
}

/** Operations for a panel token. */
export function createPanelApi(access) {
    const sendRequest = createHubClient(access);
    return {
        /** @type {() => Promise<Schemas['PanelIdentity']>} */
        getIdentity: () => sendRequest('get', '/api/v1/panel'),
        deletePairing: () => sendRequest('delete', '/api/v1/panel'),
        /** @type {(fileText: string) => Promise<Schemas['Backup']>} */
        uploadBackup: (fileText) =>
            sendRequest('post', '/api/v1/panel/backups', {
                body: fileText,
                bodySerializer: String,
            }),
    };
}

/** Operations for an owner's session token. */
export function createOwnerApi(access) {
    const sendRequest = createHubClient(access);
    const getPanelParams = (panelId) => ({ path: { panel_id: panelId } });
    const getBackupParams = (backupId) => ({ path: { backup_id: backupId } });
    return {
        deleteSession: () => sendRequest('delete', '/api/v1/session'),
        /** @type {(body: Schemas['PasswordChange']) => Promise<void>} */
        changePassword: (body) => sendRequest('put', '/api/v1/account/password', { body }),
        /** @type {(body: Schemas['AccountDeletion']) => Promise<void>} */
        deleteAccount: (body) => sendRequest('post', '/api/v1/account/deletion', { body }),

        /** @type {() => Promise<Schemas['ApiToken'][]>} */
        listApiTokens: () => sendRequest('get', '/api/v1/api-tokens'),
        /** @type {(body: Schemas['ApiTokenRequest']) => Promise<Schemas['CreatedApiToken']>} */
        createApiToken: (body) => sendRequest('post', '/api/v1/api-tokens', { body }),
        revokeApiToken: (tokenId) =>
            sendRequest('delete', '/api/v1/api-tokens/{token_id}', {
                params: { path: { token_id: tokenId } },
            }),

        /** @type {() => Promise<Schemas['PairingCode']>} */
        createPairingCode: () => sendRequest('post', '/api/v1/pairing-codes'),
        /** @type {() => Promise<Schemas['Panel'][]>} */
        listPanels: () => sendRequest('get', '/api/v1/panels'),
        /** @type {(panelId: string, body: Schemas['PanelUpdate']) => Promise<Schemas['Panel']>} */
        updatePanel: (panelId, body) =>
            sendRequest('patch', '/api/v1/panels/{panel_id}', {
                params: getPanelParams(panelId),
                body,
            }),
        unpairPanel: (panelId) =>
            sendRequest('delete', '/api/v1/panels/{panel_id}', { params: getPanelParams(panelId) }),
        /** @type {(panelId: string, body: Schemas['Command']) => Promise<void>} */
        sendCommand: (panelId, body) =>
            sendRequest('post', '/api/v1/panels/{panel_id}/commands', {
                params: getPanelParams(panelId),
                body,
            }),

        /** @type {(query: object) => Promise<Schemas['BackupPage']>} */
        listBackups: (query) => sendRequest('get', '/api/v1/backups', { params: { query } }),
        /** @type {(backupId: number) => Promise<string>} */
        getBackupText: (backupId) =>
            sendRequest('get', '/api/v1/backups/{backup_id}/content', {
                params: getBackupParams(backupId),
                parseAs: 'text',
            }),
        deleteBackup: (backupId) =>
            sendRequest('delete', '/api/v1/backups/{backup_id}', {
                params: getBackupParams(backupId),
            }),

        /** @type {(query: object) => Promise<Schemas['ActivityPage']>} */
        listActivity: (query) => sendRequest('get', '/api/v1/activity', { params: { query } }),
    };
}
