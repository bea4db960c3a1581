import * as fc from 'fast-check';

import {
    INITIAL_DISPLAY_STATE,
    isBlockingTouches,
    isDimPhase,
    reduceDisplayState,
} from './displayState';

const EVENT_TYPES = [
    'touchStarted',
    'touchEnded',
    'textTyped',
    'interactionExpired',
    'faceAppeared',
    'faceLeft',
    'wakeRequested',
    'dimRequested',
    'fadeCompleted',
    'kioskHidden',
];

function applyEvents(state, ...eventTypes) {
    return eventTypes.map((type) => ({ type })).reduce(reduceDisplayState, state);
}

function assertForReachableStates(assertState) {
    const reachableStates = fc
        .array(fc.constantFrom(...EVENT_TYPES), { maxLength: 40, size: 'max' })
        .map((eventTypes) => applyEvents(INITIAL_DISPLAY_STATE, ...eventTypes));
    fc.assert(fc.property(reachableStates, assertState), { seed: 3, numRuns: 500 });
}

test('fadeCompleted ends every fade', () => {
    assertForReachableStates((state) => {
        expect(['awake', 'dimmed']).toContain(applyEvents(state, 'fadeCompleted').phase);
    });
});

test('a touch wakes the display from every state', () => {
    assertForReachableStates((state) => {
        expect(applyEvents(state, 'touchStarted', 'fadeCompleted').phase).toBe('awake');
    });
});

test('the touch after a completed touch always reaches the page', () => {
    assertForReachableStates((state) => {
        expect(isBlockingTouches(applyEvents(state, 'touchStarted', 'touchEnded'))).toBe(false);
    });
});

test('a touch that starts on a dim display stays blocked after the wake fade', () => {
    assertForReachableStates((state) => {
        fc.pre(isDimPhase(state.phase));
        expect(isBlockingTouches(applyEvents(state, 'touchStarted', 'fadeCompleted'))).toBe(true);
    });
});

test('text that the closing keyboard commits does not wake the display', () => {
    expect(applyEvents(INITIAL_DISPLAY_STATE, 'dimRequested', 'textTyped').phase).toBe('dimming');
});
