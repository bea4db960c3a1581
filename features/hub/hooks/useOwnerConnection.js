import { useQueryClient } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import useIsForeground from '../../../hooks/useIsForeground';
import useServices from '../../../hooks/useServices';
import { startOwnerConnection } from '../services/ownerConnection';
import useHub from './useHub';
import useHubState from './useHubState';

/** Runs the owner's socket while a hub screen is open, and drops their data with their session. */
export default function useOwnerConnection() {
    const services = useServices();
    const queryClient = useQueryClient();
    const { hubStore } = useHub();
    const token = useHubState((state) => state.session?.token);
    const isForeground = useIsForeground();
    const isHubScreenOpen = usePathname().startsWith('/hub') && isForeground;

    useEffect(() => {
        if (!token || !isHubScreenOpen) return undefined;
        return startOwnerConnection({ hubStore, queryClient, services });
    }, [token, isHubScreenOpen, hubStore, queryClient, services]);

    useEffect(() => {
        if (!token) return undefined;
        return () => queryClient.clear();
    }, [token, queryClient]);
}
