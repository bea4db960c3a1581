import {
    createFakeAppLifecycle,
    createFakeNetwork,
    createFakeStorage,
} from '../../dev/device.fake';
import { createCredentialStore } from '../../features/home-server/services/credentialStore';
import { createConfigStore } from '../../services/configStore';
import { createDebugLog } from '../../services/debugLog';
import { createJsonStorage } from '../../services/jsonStorage';
import { createToasts } from '../../services/toasts';
import {
    buildHomeDashboard,
    INSTALLATION_ID,
    issueCredential,
    storeCredential,
} from './homeServerFixtures';

/** Builds, without React Native, the services of a panel that is signed in to `homeServer`. */
export async function createSignedInServices(homeServer) {
    const storage = createFakeStorage();
    const secureStorage = createFakeStorage();
    const debugLog = createDebugLog(createJsonStorage(storage, async () => 'duskpanel'));
    const configStore = createConfigStore({ storage, toasts: createToasts(), debugLog });

    storeCredential({ storage, secureStorage }, issueCredential(homeServer));
    await configStore.loadConfig();
    await configStore.saveDashboard(buildHomeDashboard({ serverUrl: homeServer.url }));

    return {
        appLifecycle: createFakeAppLifecycle(),
        configStore,
        debugLog,
        keychain: createJsonStorage(secureStorage, async () => INSTALLATION_ID),
        network: createFakeNetwork(),
        secureStorage,
        storage,
    };
}

/** Starts a credential store as an app launch does. */
export function launchCredentialStore(services) {
    const credentialStore = createCredentialStore(services);
    return { ...credentialStore, stop: credentialStore.startRefreshing() };
}
