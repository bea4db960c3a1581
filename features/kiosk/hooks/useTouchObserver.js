import { useMemo } from 'react';
import { GestureStateManager, useManualGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { startWakeFade } from '../utils/wakeFade';
import useKioskStore from './useKioskStore';

function createObserverConfig(overlayOpacity, dispatchDisplayEvent) {
    function reportTouchEnd() {
        'worklet';
        scheduleOnRN(dispatchDisplayEvent, 'touchEnded');
    }

    return {
        testID: 'touch-observer',
        // When the page starts to scroll, iOS cancels the touches with no onFinalize, and the next
        // touch gets no onBegin. The touch callbacks always arrive.
        onTouchesDown: () => {
            'worklet';
            startWakeFade(overlayOpacity);
            scheduleOnRN(dispatchDisplayEvent, 'touchStarted');
        },
        onTouchesUp: ({ numberOfTouches, handlerTag }) => {
            'worklet';
            if (numberOfTouches === 0) GestureStateManager.fail(handlerTag);
        },
        onTouchesCancel: reportTouchEnd,
        onFinalize: reportTouchEnd,
    };
}

/** A gesture that sees every touch and never activates, so that the page still receives it. */
export default function useTouchObserver(overlayOpacity) {
    const { dispatchDisplayEvent } = useKioskStore();
    // Android can miss a lifted finger while it applies a new config, and each touch renders.
    const config = useMemo(
        () => createObserverConfig(overlayOpacity, dispatchDisplayEvent),
        [overlayOpacity, dispatchDisplayEvent],
    );
    return useManualGesture(config);
}
