import { useCallback, useSyncExternalStore } from 'react';

import { getDelayToNightBoundary, isInNightWindow } from '../../../utils/nightWindow';

// Timers do not follow the wall clock, so a long one would miss a clock or time zone change.
const MAX_BOUNDARY_DELAY_MS = 600_000;

/** Returns the overlay opacity of the dimmed display at the current time. */
export default function useDimLevel(settings) {
    const { nightEnabled, nightStart, nightEnd } = settings;

    const subscribeToBoundaries = useCallback(
        (onBoundary) => {
            let timeout = null;
            function scheduleCheck() {
                const delayMs = getDelayToNightBoundary(new Date(), nightStart, nightEnd);
                timeout = setTimeout(checkBoundary, Math.min(delayMs, MAX_BOUNDARY_DELAY_MS));
            }
            function checkBoundary() {
                scheduleCheck();
                onBoundary();
            }
            if (nightEnabled) scheduleCheck();
            return () => clearTimeout(timeout);
        },
        [nightEnabled, nightStart, nightEnd],
    );
    const getIsNight = () => nightEnabled && isInNightWindow(new Date(), nightStart, nightEnd);

    const isNight = useSyncExternalStore(subscribeToBoundaries, getIsNight);
    return isNight ? settings.nightDimLevel : settings.dimLevel;
}
