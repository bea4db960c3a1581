import useTimeout from '../../../hooks/useTimeout';
import { WAKE_FADE_MS } from '../constants';
import { getIdleTimeoutMs, isDimmingSuspended } from '../utils/dimmingRules';
import { isDimPhase } from '../utils/displayState';
import useKioskState from './useKioskState';
import useKioskStore from './useKioskStore';

/** Runs the idle, away, interaction and fade timers of the display state. */
export default function useDisplayTimers(config) {
    const { dispatchDisplayEvent } = useKioskStore();
    const display = useKioskState((state) => state.display);
    const isShowing = useKioskState((state) => state.isShowing);
    const { fadeMs, proximityAwaySec } = config.settings;

    const idleMs = getIdleTimeoutMs(config, display.activityDashboardId);
    const isUnattended = !display.isTouching && !display.isFacePresent;
    const canDim =
        isShowing && isUnattended && !isDimPhase(display.phase) && !isDimmingSuspended(config);
    const requestDim = () => dispatchDisplayEvent('dimRequested');

    useTimeout(requestDim, canDim ? idleMs : null, display.activityCount);
    useTimeout(
        requestDim,
        canDim && display.isAwayTimerRunning ? proximityAwaySec * 1000 : null,
        display.activityCount,
    );
    useTimeout(
        () => dispatchDisplayEvent('interactionExpired'),
        display.isInteracting && !display.isTouching ? idleMs : null,
        display.interactionCount,
    );
    // A timer ends each fade, because an interrupted animation would never report its end.
    useTimeout(
        () => dispatchDisplayEvent('fadeCompleted'),
        { dimming: fadeMs, waking: WAKE_FADE_MS }[display.phase] ?? null,
    );
}
