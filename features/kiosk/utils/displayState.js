export const INITIAL_DISPLAY_STATE = {
    /** awake, dimming, dimmed or waking. */
    phase: 'awake',
    /** Changes with each activity, which restarts the idle timer. */
    activityCount: 0,
    /** The dashboard that was visible at the last activity. Its idle timeout applies. */
    activityDashboardId: null,
    /** True for one idle period after a touch or a keystroke. */
    isInteracting: false,
    interactionCount: 0,
    isTouching: false,
    /** The current touch woke the display, so none of it may reach the page. */
    isTouchConsumed: false,
    isFacePresent: false,
    isAwayTimerRunning: false,
};

export function isDimPhase(phase) {
    return phase === 'dimming' || phase === 'dimmed';
}

export function isBlockingTouches(state) {
    return isDimPhase(state.phase) || state.isTouchConsumed;
}

/** Whether a reload would interrupt someone who is operating or reading the panel. */
export function isInUse(state) {
    return state.isInteracting || (state.isFacePresent && !isDimPhase(state.phase));
}

function recordActivity(state, event) {
    return {
        ...state,
        phase: isDimPhase(state.phase) ? 'waking' : state.phase,
        activityCount: state.activityCount + 1,
        activityDashboardId: event.dashboardId,
        isAwayTimerRunning: false,
    };
}

function recordInteraction(state, event) {
    return {
        ...recordActivity(state, event),
        isInteracting: true,
        interactionCount: state.interactionCount + 1,
    };
}

function startDimming(state) {
    if (isDimPhase(state.phase)) return state;
    return { ...state, phase: 'dimming', isInteracting: false, isAwayTimerRunning: false };
}

/** Each event carries the visible dashboard as `dashboardId`. */
export function reduceDisplayState(state, event) {
    switch (event.type) {
        case 'touchStarted':
            return {
                ...recordInteraction(state, event),
                isTouching: true,
                isTouchConsumed: isBlockingTouches(state),
            };
        case 'touchEnded':
            if (!state.isTouching) return state;
            return {
                ...recordInteraction(state, event),
                isTouching: false,
                isTouchConsumed: false,
            };
        case 'textTyped':
            // Closing the keyboard commits composed text, which must not undo the dimming.
            return isDimPhase(state.phase) ? state : recordInteraction(state, event);
        case 'interactionExpired':
            return { ...state, isInteracting: false };
        case 'faceAppeared':
            return { ...recordActivity(state, event), isFacePresent: true };
        case 'faceLeft':
            if (!state.isFacePresent) return state;
            return { ...state, isFacePresent: false, isAwayTimerRunning: true };
        case 'wakeRequested':
            return recordActivity(state, event);
        case 'dimRequested':
            return startDimming(state);
        case 'fadeCompleted':
            return { ...state, phase: isDimPhase(state.phase) ? 'dimmed' : 'awake' };
        case 'kioskHidden':
            return { ...state, isInteracting: false, isTouching: false, isTouchConsumed: false };
        default:
            throw new Error(`Unknown display event type: ${event.type}`);
    }
}
