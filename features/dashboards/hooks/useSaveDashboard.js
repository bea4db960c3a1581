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

    return async function saveDashboard(values) {
        const fields = { id, ...buildDashboardFields(values, savedDashboard) };
        if (!values.username) return configStore.saveDashboard(fields);

        const basicAuth = { username: values.username, password: values.password };
        const saveConfig = ([basicLoginRef]) =>
            configStore.saveDashboard({ ...fields, basicLoginRef });
        try {
            return await basicLogins.saveWithLogins([{ url: fields.url, basicAuth }], saveConfig);
        } catch (error) {
            debugLog.logError('Storage', error);
            toasts.showToast(KEYCHAIN_FAILURE_MESSAGE, 'error');
            return false;
        }
    };
}
