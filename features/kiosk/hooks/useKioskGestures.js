import {
    GestureStateManager,
    useLongPressGesture,
    useManualGesture,
    usePanGesture,
    useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import {
    CORNER_HOLD_MS,
    CORNER_SIZE,
    PULL_EDGE_HEIGHT,
    PULL_TRIGGER_DISTANCE,
    THREE_FINGER_HOLD_MS,
} from '../constants';
import { isBlockingTouches } from '../utils/displayState';
import { startWakeFade } from '../utils/wakeFade';
import useKioskState from './useKioskState';
import useKioskStore from './useKioskStore';

const HOLD_TOLERANCE = 40;
const PULL_ACTIVATION_OFFSET = 32;
const PULL_HORIZONTAL_TOLERANCE = 16;

/** Sees every touch and never activates, so that the page still receives the touch. */
function useTouchObserver(overlayOpacity) {
    const { dispatchDisplayEvent } = useKioskStore();
    return useManualGesture({
        testID: 'touch-observer',
        onBegin: () => {
            'worklet';
            startWakeFade(overlayOpacity);
            scheduleOnRN(dispatchDisplayEvent, 'touchStarted');
        },
        onTouchesUp: ({ numberOfTouches, handlerTag }) => {
            'worklet';
            if (numberOfTouches === 0) GestureStateManager.fail(handlerTag);
        },
        onFinalize: () => {
            'worklet';
            scheduleOnRN(dispatchDisplayEvent, 'touchEnded');
        },
    });
}

function usePullGesture(pullDistance) {
    const { reloadVisiblePage } = useKioskStore();
    const insets = useSafeAreaInsets();
    const isBlocked = useKioskState((state) => isBlockingTouches(state.display));
    return usePanGesture({
        testID: 'pull-to-refresh',
        enabled: !isBlocked,
        hitSlop: { top: 0, height: insets.top + PULL_EDGE_HEIGHT },
        maxPointers: 1,
        activeOffsetY: PULL_ACTIVATION_OFFSET,
        failOffsetX: [-PULL_HORIZONTAL_TOLERANCE, PULL_HORIZONTAL_TOLERANCE],
        onUpdate: ({ translationY }) => {
            'worklet';
            pullDistance.set(translationY);
        },
        onDeactivate: ({ translationY, canceled }) => {
            'worklet';
            if (!canceled && translationY >= PULL_TRIGGER_DISTANCE) scheduleOnRN(reloadVisiblePage);
            pullDistance.set(withTiming(0));
        },
    });
}

export default function useKioskGestures({ overlayOpacity, pullDistance, onOpenSettings }) {
    const insets = useSafeAreaInsets();
    const threeFingerHold = useLongPressGesture({
        testID: 'three-finger-hold',
        numberOfPointers: 3,
        minDuration: THREE_FINGER_HOLD_MS,
        maxDistance: HOLD_TOLERANCE,
        runOnJS: true,
        onActivate: onOpenSettings,
    });
    const cornerHold = useLongPressGesture({
        testID: 'corner-hold',
        minDuration: CORNER_HOLD_MS,
        maxDistance: HOLD_TOLERANCE,
        runOnJS: true,
        onActivate: onOpenSettings,
        hitSlop: {
            top: 0,
            right: 0,
            width: insets.right + CORNER_SIZE,
            height: insets.top + CORNER_SIZE,
        },
    });

    return useSimultaneousGestures(
        useTouchObserver(overlayOpacity),
        usePullGesture(pullDistance),
        threeFingerHold,
        cornerHold,
    );
}
