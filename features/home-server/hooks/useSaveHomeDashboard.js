import { useRouter } from 'expo-router';

import useAppNavigation from '../../../hooks/useAppNavigation';
import useServices from '../../../hooks/useServices';
import { playSuccessHaptic } from '../../../services/haptics';
import { getCredentialRef } from '../utils/credentialRef';
import { describeHomeServerError } from '../utils/errorText';
import { LOG_SOURCE } from '../utils/homeServerError';
import useCredentialStore from './useCredentialStore';

/** Returns `saveDashboard({ name, path })`, which also stores the credential and leaves the screen. */
export default function useSaveHomeDashboard(dashboardId, serverUrl) {
    const { configStore, debugLog, toasts } = useServices();
    const credentialStore = useCredentialStore();
    const router = useRouter();
    const { showPanel } = useAppNavigation();

    return async function saveDashboard({ name, path }) {
        try {
            await credentialStore.persistCredential(serverUrl);
        } catch (error) {
            debugLog.logError(LOG_SOURCE, error);
            toasts.showToast(describeHomeServerError(error), 'error');
            return;
        }
        const isSaved = await configStore.saveDashboard({
            id: dashboardId,
            name,
            url: serverUrl + path,
            templateId: 'homeauto',
            credentialRef: getCredentialRef(serverUrl),
        });
        if (!isSaved) return;

        playSuccessHaptic();
        if (configStore.getState().config.dashboards.length === 1) showPanel();
        else router.dismissTo('/dashboards');
    };
}
