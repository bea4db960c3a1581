import { useQueryClient } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import useIsForeground from '../../../hooks/useIsForeground';
import useServices from '../../../hooks/useServices';
import { LOG_SOURCE } from '../constants';
import { startOwnerConnection } from '../services/ownerConnection';
import useHub from './useHub';
import useHubState from './useHubState';

/** Runs the owner's socket while a hub screen is open, and drops their data with their session. */
export default function useOwnerConnection() {
    const services = useServices();
    const queryClient = useQueryClient();
    const { hubActions, hubStore } = useHub();
    const token = useHubState((state) => state.session?.token);
    const isForeground = useIsForeground();
    const isPaired = useHubState((state) => Boolean(state.pairing?.token));
    const pathname = usePathname();
    const isHubScreenOpen = pathname.startsWith('/hub') && isForeground;

    useEffect(() => {
        if (!token || !isHubScreenOpen) return undefined;
        return startOwnerConnection({ hubStore, queryClient, services });
    }, [token, isHubScreenOpen, hubStore, queryClient, services]);

    useEffect(() => {
        if (!token) return undefined;
        return () => queryClient.clear();
    }, [token, queryClient]);

    // A paired device hangs on a wall, so the session ends when its Kiosk shows again.
    const shouldSignOut = Boolean(token) && isPaired && pathname === '/';
    useEffect(() => {
        if (shouldSignOut) {
            hubActions.signOut().catch((error) => services.debugLog.logError(LOG_SOURCE, error));
        }
    }, [shouldSignOut, hubActions, services]);
}
