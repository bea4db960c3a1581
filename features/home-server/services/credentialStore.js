import { createStore } from 'zustand';

import { getLinkedServerUrls } from '../utils/credentialRef';
import { HomeServerError, LOG_SOURCE } from '../utils/homeServerError';
import { revokeCredential } from './authApi';
import { createCredentialStorage } from './credentialStorage';
import { startTokenRefresher } from './tokenRefresher';

/**
 * A zustand store that maps each `serverUrl` (an origin) to signedIn or signedOut, with no entry
 * until the keychain has answered. Tokens stay outside the state, so a refresh renders nothing.
 */
export function createCredentialStore({ appLifecycle, configStore, debugLog, keychain, network }) {
    const store = createStore(() => ({}));
    const storage = createCredentialStorage(keychain);
    const refreshers = new Map();
    let isRunning = false;

    const logError = (error) => debugLog.logError(LOG_SOURCE, error);
    const getUsedServerUrls = () => getLinkedServerUrls(configStore.getState().config.dashboards);
    const isLoaded = (serverUrl) => serverUrl in store.getState();

    function setSignedOut(serverUrl) {
        refreshers.get(serverUrl)?.stop();
        refreshers.delete(serverUrl);
        store.setState({ [serverUrl]: 'signedOut' });
    }

    function setSignedIn(credential) {
        const { serverUrl } = credential;
        const refresher = startTokenRefresher(credential, {
            onRefresh: persistIfUsed,
            onError(error) {
                logError(error);
                if (!error.needsSignIn) return;
                persistIfUsed({ ...refresher.getCredential(), isInvalid: true });
                setSignedOut(serverUrl);
            },
        });
        refreshers.get(serverUrl)?.stop();
        refreshers.set(serverUrl, refresher);
        store.setState({ [serverUrl]: 'signedIn' });
    }

    // The keychain cannot be listed, so an item that no dashboard refers to would stay for ever.
    function persistIfUsed(credential) {
        if (!getUsedServerUrls().includes(credential.serverUrl)) return;
        storage.writeCredential(credential).catch(logError);
    }

    async function loadCredential(serverUrl) {
        if (isLoaded(serverUrl)) return;
        const credential = await storage.readCredential(serverUrl);
        if (isLoaded(serverUrl) || !isRunning) return;
        if (credential && !credential.isInvalid) {
            // The clock can be behind after a power cut, so a stored access token counts as expired.
            setSignedIn({ ...credential, expiresAt: 0 });
        } else {
            setSignedOut(serverUrl);
        }
    }

    function loadUsedCredentials() {
        for (const serverUrl of getUsedServerUrls()) loadCredential(serverUrl).catch(logError);
    }

    async function getRefresher(serverUrl) {
        await loadCredential(serverUrl);
        if (refreshers.has(serverUrl)) return refreshers.get(serverUrl);
        throw new HomeServerError('signedOut', `No valid credential exists for ${serverUrl}`);
    }

    /** Deletes the credential, even when the server cannot be reached to revoke it. */
    async function signOut(serverUrl) {
        await loadCredential(serverUrl).catch(logError);
        const credential = refreshers.get(serverUrl)?.getCredential();
        setSignedOut(serverUrl);
        await storage.removeCredential(serverUrl).catch(logError);
        if (credential) await revokeCredential(credential).catch(logError);
    }

    function signOutIfUnused(serverUrl) {
        if (!getUsedServerUrls().includes(serverUrl)) signOut(serverUrl);
    }

    /** Keeps the credentials of saved dashboards fresh, and returns a function that stops. */
    function startRefreshing() {
        isRunning = true;
        loadUsedCredentials();
        const subscriptions = [
            configStore.onDashboardsChange((dashboards, previousDashboards) => {
                getLinkedServerUrls(previousDashboards).forEach(signOutIfUnused);
                loadUsedCredentials();
            }),
            appLifecycle.onChange((isForeground) => {
                if (isForeground) {
                    refreshers.forEach((refresher) => refresher.refreshInBackground());
                }
            }),
            network.onChange((isConnected) => {
                if (isConnected) refreshers.forEach((refresher) => refresher.retryFailedRefresh());
            }),
        ];
        return () => {
            isRunning = false;
            subscriptions.forEach((unsubscribe) => unsubscribe());
            refreshers.forEach((refresher) => refresher.stop());
            refreshers.clear();
            store.setState({}, true);
        };
    }

    return {
        ...store,
        signOut,
        signOutIfUnused,
        startRefreshing,

        /**
         * Registers `credential` and starts its refresher. Until a dashboard uses it, it is in
         * memory only.
         */
        addCredential(credential) {
            setSignedIn(credential);
            persistIfUsed(credential);
        },

        /** Writes the credential to the keychain, ahead of saving a dashboard that uses it. */
        async persistCredential(serverUrl) {
            const refresher = await getRefresher(serverUrl);
            await storage.writeCredential(refresher.getCredential());
        },

        /** Resolves an unexpired `{ accessToken, expiresInSec }`, or rejects with HomeServerError. */
        async getAccessToken(serverUrl, options) {
            const refresher = await getRefresher(serverUrl);
            return refresher.getAccessToken(options);
        },
    };
}
