import { useEffect, useEffectEvent, useState } from 'react';

import useIsForeground from '../../../hooks/useIsForeground';
import useServices from '../../../hooks/useServices';
import useTimeout from '../../../hooks/useTimeout';
import { OFFLINE_GRACE_MS, RETRY_DELAY_MS } from '../constants';
import useKioskStore from './useKioskStore';

/**
 * Returns whether the network has been disconnected for OFFLINE_GRACE_MS, and retries pages when it
 * reconnects.
 */
export default function useIsOffline() {
    const { debugLog, network } = useServices();
    const { dispatchToAllPages } = useKioskStore();
    const isForeground = useIsForeground();
    // connected, interrupted (within the grace period) or offline.
    const [connection, setConnection] = useState('connected');
    const [recheckCount, setRecheckCount] = useState(0);

    const handleConnectionChange = useEffectEvent((isConnected) => {
        if (!isConnected) {
            setConnection((current) => (current === 'connected' ? 'interrupted' : current));
            return;
        }
        if (connection === 'offline') debugLog.logInfo('Network', 'Connected again');
        if (connection !== 'connected') dispatchToAllPages({ type: 'networkRestored' });
        setConnection('connected');
    });

    function markOffline() {
        debugLog.logError('Network', 'Connection lost');
        setConnection('offline');
    }

    useEffect(
        () => network.onChange((isConnected) => handleConnectionChange(isConnected)),
        [network],
    );
    // A suspended app misses change events, and one missed event must not hide the page for good.
    useEffect(() => {
        network.getIsConnected().then(
            (isConnected) => handleConnectionChange(isConnected),
            (error) => debugLog.logError('Network', error),
        );
    }, [debugLog, network, isForeground, recheckCount]);

    useTimeout(markOffline, connection === 'interrupted' ? OFFLINE_GRACE_MS : null);
    useTimeout(
        () => setRecheckCount(recheckCount + 1),
        connection === 'offline' ? RETRY_DELAY_MS : null,
        recheckCount,
    );

    return connection === 'offline';
}
