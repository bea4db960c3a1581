import { useEffect, useState } from 'react';

import useIsForeground from '../../../hooks/useIsForeground';
import useServices from '../../../hooks/useServices';
import useTimeout from '../../../hooks/useTimeout';
import { LOG_SOURCE } from '../utils/homeServerError';
import { parseDiscoveredServer } from '../utils/serverAddress';

export const SEARCH_DURATION_MS = 8000;

function getDiscoveryStatus({ access, hasServers, hasTimedOut }) {
    if (access === 'denied') return 'denied';
    if (hasServers) return 'found';
    return hasTimedOut ? 'noneFound' : 'searching';
}

/**
 * Browses the local network while mounted, also after `status` has turned to noneFound. The other
 * statuses are searching, found and denied.
 */
export default function useServerDiscovery() {
    const { debugLog, discovery } = useServices();
    // Returning from the system's settings or its permission prompt checks the access again.
    const isForeground = useIsForeground();
    const [access, setAccess] = useState('unknown');
    const [serversById, setServersById] = useState(() => new Map());
    const [hasTimedOut, setHasTimedOut] = useState(false);
    const [searchCount, setSearchCount] = useState(1);

    useTimeout(() => setHasTimedOut(true), isForeground ? SEARCH_DURATION_MS : null, searchCount);

    useEffect(() => {
        if (!isForeground) return undefined;
        let isCancelled = false;
        let stopBrowsing = null;
        const logError = (error) => debugLog.logError(LOG_SOURCE, error);

        function addService(service) {
            const server = parseDiscoveredServer(service);
            if (server) setServersById((servers) => new Map(servers).set(server.id, server));
        }

        async function startBrowsing() {
            const currentAccess = await discovery.checkAccess();
            if (isCancelled) return;
            setAccess(currentAccess);
            if (currentAccess === 'denied') return;
            stopBrowsing = discovery.browseServices({
                serviceType: 'home-assistant',
                onService: addService,
                onError: logError,
            });
        }

        startBrowsing().catch(logError);
        return () => {
            isCancelled = true;
            stopBrowsing?.();
        };
    }, [debugLog, discovery, isForeground, searchCount]);

    const status = getDiscoveryStatus({ access, hasServers: serversById.size > 0, hasTimedOut });
    return {
        status,
        servers: status === 'found' ? [...serversById.values()] : [],
        restartSearch() {
            setHasTimedOut(false);
            setSearchCount(searchCount + 1);
        },
    };
}
