import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect } from 'react';

import useKioskState from './useKioskState';
import useKioskStore from './useKioskStore';

/** Shows the dashboard that the route's `dashboardId` parameter names, and clears the parameter. */
export default function useRequestedDashboard() {
    const router = useRouter();
    const { dashboardId } = useLocalSearchParams();
    const { runCommand } = useKioskStore();
    const isShowing = useKioskState((state) => state.isShowing);

    useEffect(() => {
        if (!isShowing || !dashboardId) return;
        runCommand({ name: 'show_dashboard', dashboardId });
        router.setParams({ dashboardId: undefined });
    }, [dashboardId, isShowing, router, runCommand]);
}
