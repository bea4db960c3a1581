import {
    useLongPressGesture,
    usePanGesture,
    useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import {
    CORNER_LONG_PRESS_MS,
    CORNER_SIZE,
    PULL_EDGE_HEIGHT,
    PULL_TRIGGER_DISTANCE,
    THREE_FINGER_LONG_PRESS_MS,
} from '../constants';
import { isBlockingTouches } from '../utils/displayState';
import useKioskState from './useKioskState';
import useKioskStore from './useKioskStore';
import useTouchObserver from './useTouchObserver';

const LONG_PRESS_MAX_DISTANCE = 40;
// The iOS web view claims a drag for scrolling at about 10 points, so the pull decides earlier.
const PULL_ACTIVATION_OFFSET = 7;
const PULL_HORIZONTAL_TOLERANCE = 6;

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
    const threeFingerLongPress = useLongPressGesture({
        testID: 'three-finger-long-press',
        numberOfPointers: 3,
        minDuration: THREE_FINGER_LONG_PRESS_MS,
        maxDistance: LONG_PRESS_MAX_DISTANCE,
        runOnJS: true,
        onActivate: onOpenSettings,
    });
    const cornerLongPress = useLongPressGesture({
        testID: 'corner-long-press',
        minDuration: CORNER_LONG_PRESS_MS,
        maxDistance: LONG_PRESS_MAX_DISTANCE,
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
        threeFingerLongPress,
        cornerLongPress,
    );
}
