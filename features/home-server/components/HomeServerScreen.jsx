import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import AddHomeDashboardScreen from './AddHomeDashboardScreen';
import DashboardSignInScreen from './DashboardSignInScreen';

// Each failed login counts toward an IP ban, so only the owner repeats a request.
const QUERY_DEFAULTS = { queries: { retry: false, gcTime: 0 }, mutations: { gcTime: 0 } };

/** Adds a Home Assistant dashboard, or with `dashboardId` signs a saved one in. */
export default function HomeServerScreen() {
    const { dashboardId } = useLocalSearchParams();
    const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));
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
