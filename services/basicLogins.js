import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { getUrlOrigin } from '../utils/httpUrl';

const loginSchema = z.object({ origin: z.string(), username: z.string(), password: z.string() });

const getLoginKey = (basicLoginRef) => `basicLogin.${basicLoginRef}`;

/** HTTP Basic logins in the keychain. Each is bound to the origin that it was entered for. */
export function createBasicLogins({ keychain, debugLog }) {
    /** Resolves a new `basicLoginRef`, so that an edited login is a change of its dashboard. */
    async function createLogin(url, { username, password }) {
        const basicLoginRef = randomUUID();
        const login = { origin: getUrlOrigin(url), username, password };
        await keychain.writeValue(getLoginKey(basicLoginRef), login);
        return basicLoginRef;
    }

    function removeLogin(basicLoginRef) {
        return keychain
            .removeValue(getLoginKey(basicLoginRef))
            .catch((error) => debugLog.logError('Storage', error));
    }

    return {
        /** Resolves null when the keychain has no login for the dashboard's current origin. */
        async readLogin({ basicLoginRef, url }) {
            if (!basicLoginRef) return null;
            const login = await keychain.readValue(getLoginKey(basicLoginRef), loginSchema);
            if (login?.origin !== getUrlOrigin(url)) return null;
            return { username: login.username, password: login.password };
        },

        /**
         * Stores each `{ url, basicAuth }` of `logins`, then resolves the boolean result of
         * `saveConfig(basicLoginRefs)`. Unless that is true, the new logins are removed again.
         * Rejects when a keychain write fails.
         */
        async saveWithLogins(logins, saveConfig) {
            const basicLoginRefs = [];
            let isSaved = false;
            try {
                for (const { url, basicAuth } of logins) {
                    basicLoginRefs.push(await createLogin(url, basicAuth));
                }
                isSaved = await saveConfig(basicLoginRefs);
                return isSaved;
            } finally {
                if (!isSaved) await Promise.all(basicLoginRefs.map(removeLogin));
            }
        },

        removeUnusedLogins(dashboards, previousDashboards) {
            const usedRefs = dashboards.map((dashboard) => dashboard.basicLoginRef);
            for (const { basicLoginRef } of previousDashboards) {
                if (basicLoginRef && !usedRefs.includes(basicLoginRef)) removeLogin(basicLoginRef);
            }
        },
    };
}
