import { useRouter } from 'expo-router';

import useAppNavigation from '../../../hooks/useAppNavigation';
import useServices from '../../../hooks/useServices';
import useProGate from '../../subscription/hooks/useProGate';

/**
 * Returns what the owner can do with a dashboard besides deleting it, most useful first, each as
 * `{ label, icon, onPress }`. `status` is the result of `useDashboardStatus`.
 */
export default function useDashboardActions({ id, name }, status) {
    const router = useRouter();
    const { openSignIn, showDashboard } = useAppNavigation();
    const { configStore, toasts } = useServices();
    const { openUpgrade } = useProGate();
    const openEditor = () => router.navigate(`/dashboard-editor?dashboardId=${id}`);

    async function activateDashboard() {
        if (await configStore.updateSettings({ activeDashboardId: id })) {
            toasts.showToast(`${name} is now active.`);
        }
    }

    if (status.isLocked) {
        return [{ label: 'Unlock with Pro', icon: 'unlock', onPress: openUpgrade }];
    }
    return [
        status.needsSignIn && { label: 'Sign in', icon: 'log-in', onPress: () => openSignIn(id) },
        status.needsBasicLogin && { label: 'Enter login', icon: 'key', onPress: openEditor },
        status.isActive
            ? { label: 'Show', icon: 'maximize', onPress: () => showDashboard(id) }
            : { label: 'Set active', icon: 'check-circle', onPress: activateDashboard },
        { label: 'Edit', icon: 'edit-2', onPress: openEditor },
    ].filter(Boolean);
}
