import { useQuery } from '@tanstack/react-query';

import { fetchDashboardOptions } from '../services/dashboardCatalog';
import useCredentialStore from './useCredentialStore';

export default function useDashboardOptions(serverUrl) {
    const credentialStore = useCredentialStore();
    return useQuery({
        queryKey: ['dashboardOptions', serverUrl],
        async queryFn() {
            const { accessToken } = await credentialStore.getAccessToken(serverUrl);
            return fetchDashboardOptions(serverUrl, accessToken);
        },
    });
}
