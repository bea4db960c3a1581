import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { getUrlOrigin } from '../utils/httpUrl';

const loginSchema = z.object({ origin: z.string(), username: z.string(), password: z.string() });

const getLoginKey = (basicLoginRef) => `basicLogin.${basicLoginRef}`;

/** HTTP Basic logins in the keychain. Each is bound to the origin that it was entered for. */
export function createBasicLogins({ keychain, debugLog }) {
    function removeLogin(basicLoginRef) {
        return keychain
            .removeValue(getLoginKey(basicLoginRef))
            .catch((error) => debugLog.logError('Storage', error));
    }

    return {
        removeLogin,

        /** Resolves null when the keychain has no login for the dashboard's current origin. */
        async readLogin({ basicLoginRef, url }) {
            if (!basicLoginRef) return null;
            const login = await keychain.readValue(getLoginKey(basicLoginRef), loginSchema);
            if (login?.origin !== getUrlOrigin(url)) return null;
            return { username: login.username, password: login.password };
        },

        /** Resolves a new `basicLoginRef`, so that an edited login is a change of its dashboard. */
        async createLogin(url, { username, password }) {
            const basicLoginRef = randomUUID();
            const login = { origin: getUrlOrigin(url), username, password };
            await keychain.writeValue(getLoginKey(basicLoginRef), login);
            return basicLoginRef;
        },

        removeUnusedLogins(dashboards, previousDashboards) {
            const usedRefs = dashboards.map((dashboard) => dashboard.basicLoginRef);
            for (const { basicLoginRef } of previousDashboards) {
                if (basicLoginRef && !usedRefs.includes(basicLoginRef)) removeLogin(basicLoginRef);
            }
        },
    };
}
