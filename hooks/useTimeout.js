import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `onTimeout` once after `delayMs`. A null `delayMs` cancels the timeout, and a change of
 * `delayMs` or `restartKey` restarts it.
 */
export default function useTimeout(onTimeout, delayMs, restartKey = null) {
    const handleTimeout = useEffectEvent(onTimeout);

    useEffect(() => {
        if (delayMs === null) return undefined;
        const timeout = setTimeout(() => handleTimeout(), delayMs);
        return () => clearTimeout(timeout);
    }, [delayMs, restartKey]);
}
