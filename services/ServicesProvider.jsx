import { createContext, useEffect, useState } from 'react';

import { createBasicLogins } from './basicLogins';
import { createConfigStore } from './configStore';
import { createDebugLog } from './debugLog';
import { createInactivityExemptions } from './inactivityExemptions';
import { createJsonStorage } from './jsonStorage';
import { createKeychain } from './keychain';
import { createToasts } from './toasts';

export const ServicesContext = createContext(null);

function createAppServices(deviceServices) {
    const { storage, secureStorage } = deviceServices;
    const preferences = createJsonStorage(storage, async () => 'duskpanel');
    const keychain = createKeychain({ secureStorage, preferences });
    const toasts = createToasts();
    const debugLog = createDebugLog(preferences);
    return {
        ...deviceServices,
        basicLogins: createBasicLogins({ keychain, debugLog }),
        configStore: createConfigStore({ storage, toasts, debugLog }),
        debugLog,
        inactivityExemptions: createInactivityExemptions(),
        keychain,
        preferences,
        toasts,
    };
}

/** Provides the device services together with the app-wide stores that are built on them. */
export default function ServicesProvider({ deviceServices, children }) {
    const [services] = useState(() => createAppServices(deviceServices));

    useEffect(() => {
        const { basicLogins, configStore } = services;
        configStore.loadConfig();
        return configStore.onDashboardsChange(basicLogins.removeUnusedLogins);
    }, [services]);

    return <ServicesContext value={services}>{children}</ServicesContext>;
}
