import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import useServices from '../../../hooks/useServices';
import { buildDashboardFields } from '../utils/dashboardForm';

const KEYCHAIN_FAILURE_MESSAGE = 'Couldn’t store the login in this device’s keychain. Try again.';

/**
 * Returns a function that stores valid form values and their login, or neither. It resolves whether
 * it did, and reports a failure to the user.
 */
export default function useSaveDashboard(savedDashboard) {
    const { basicLogins, configStore, debugLog, toasts } = useServices();
    // With one id per editor, a repeated submit cannot add a second dashboard.
    const [id] = useState(() => savedDashboard?.id ?? randomUUID());

    async function createLogin(url, { username, password }) {
        try {
            return await basicLogins.createLogin(url, { username, password });
        } catch (error) {
            debugLog.logError('Storage', error);
            toasts.showToast(KEYCHAIN_FAILURE_MESSAGE, 'error');
            return null;
        }
    }

    return async function saveDashboard(values) {
        const fields = { id, ...buildDashboardFields(values, savedDashboard) };
        if (!values.username) return configStore.saveDashboard(fields);

        const basicLoginRef = await createLogin(fields.url, values);
        if (!basicLoginRef) return false;
        const isSaved = await configStore.saveDashboard({ ...fields, basicLoginRef });
        if (!isSaved) await basicLogins.removeLogin(basicLoginRef);
        return isSaved;
    };
}
