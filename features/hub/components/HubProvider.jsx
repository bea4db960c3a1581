import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import useServices from '../../../hooks/useServices';
import useTimeout from '../../../hooks/useTimeout';
import { createQueryClient } from '../../../services/queryClient';
import useHub from '../hooks/useHub';
import useHubState from '../hooks/useHubState';
import useOwnerConnection from '../hooks/useOwnerConnection';
import usePanelConnection from '../hooks/usePanelConnection';
import { createHubActions } from '../services/hubActions';
import { HubContext } from '../services/hubContext';
import { createHubStore } from '../services/hubStore';

const KEYCHAIN_RETRY_MS = 60_000;

function createHub({ keychain, debugLog }) {
    const hubStore = createHubStore({ keychain, debugLog });
    return { hubStore, hubActions: createHubActions({ hubStore, debugLog }) };
}

function HubConnections() {
    const { hubStore } = useHub();
    const isUnreadable = useHubState((state) => state.status === 'unreadable');

    useEffect(() => {
        hubStore.loadCredentials();
    }, [hubStore]);
    useTimeout(hubStore.loadCredentials, isUnreadable ? KEYCHAIN_RETRY_MS : null);
    usePanelConnection();
    useOwnerConnection();
    return null;
}

/** Renders `children` at once: a panel never waits for its hub. */
export default function HubProvider({ children }) {
    const services = useServices();
    const [hub] = useState(() => createHub(services));
    const [queryClient] = useState(createQueryClient);
    return (
        <HubContext value={hub}>
            <QueryClientProvider client={queryClient}>
                {children}
                <HubConnections />
            </QueryClientProvider>
        </HubContext>
    );
}
