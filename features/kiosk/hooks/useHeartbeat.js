import { useEffect, useEffectEvent, useRef } from 'react';

import { HEARTBEAT_INTERVAL_MS, MAX_MISSED_HEARTBEAT_COUNT } from '../constants';

/**
 * Calls `onFreeze` when the page misses MAX_MISSED_HEARTBEAT_COUNT consecutive requests. It counts
 * requests rather than time, so a stall of the app itself is not classified as a frozen page.
 *
 * @returns {() => void} Records an answer.
 */
export default function useHeartbeat({ isEnabled, requestHeartbeat, onFreeze }) {
    const missedCountRef = useRef(0);

    const checkHeartbeat = useEffectEvent(() => {
        if (missedCountRef.current >= MAX_MISSED_HEARTBEAT_COUNT) {
            onFreeze();
            return;
        }
        missedCountRef.current += 1;
        requestHeartbeat();
    });

    useEffect(() => {
        if (!isEnabled) return undefined;
        // The count carries over, because a page's turn in the cycle can be shorter than the limit.
        const interval = setInterval(() => checkHeartbeat(), HEARTBEAT_INTERVAL_MS);
        return () => clearInterval(interval);
    }, [isEnabled]);

    return function recordHeartbeat() {
        missedCountRef.current = 0;
    };
}
