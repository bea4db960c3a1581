import { QueryClientProvider } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { createQueryClient } from '../../../services/queryClient';
import AddHomeDashboardScreen from './AddHomeDashboardScreen';
import DashboardSignInScreen from './DashboardSignInScreen';

/** Adds a Home Assistant dashboard, or with `dashboardId` signs a saved one in. */
export default function HomeServerScreen() {
    const { dashboardId } = useLocalSearchParams();
    const [queryClient] = useState(() => createQueryClient({ gcTime: 0 }));
    return (
        <QueryClientProvider client={queryClient}>
            {dashboardId ? (
                <DashboardSignInScreen key={dashboardId} dashboardId={dashboardId} />
            ) : (
                <AddHomeDashboardScreen />
            )}
        </QueryClientProvider>
    );
}
