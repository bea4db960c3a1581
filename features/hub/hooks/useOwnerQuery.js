import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import useOwnerApi from './useOwnerApi';

/** Queries `fetchData(ownerApi)` while its screen is focused; a hidden tab stays mounted. */
export default function useOwnerQuery(queryKey, fetchData) {
    const ownerApi = useOwnerApi();
    const isFocused = useIsFocused();
    return useQuery({ queryKey, queryFn: () => fetchData(ownerApi), subscribed: isFocused });
}
