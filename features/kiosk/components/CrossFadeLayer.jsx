import { useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
    Easing,
    ReduceMotion,
    useAnimatedStyle,
    useSharedValue,
    withDelay,
    withTiming,
} from 'react-native-reanimated';

import { CROSS_FADE_MS } from '../constants';

const FADE = {
    duration: CROSS_FADE_MS,
    easing: Easing.out(Easing.quad),
    reduceMotion: ReduceMotion.Never,
};

/**
 * One page of the stack. `offsetFromVisible` is 0 for the visible layer, and positive above it.
 *
 * Of the two layers in a switch only the upper one fades, while the lower stays opaque, so the
 * background never shows. The order is fixed, because reordering detaches native web views.
 */
export default function CrossFadeLayer({ offsetFromVisible, children }) {
    const offsetSign = Math.sign(offsetFromVisible);
    const isVisible = offsetSign === 0;
    const opacity = useSharedValue(isVisible ? 1 : 0);
    const previousOffsetSignRef = useRef(offsetSign);

    useLayoutEffect(() => {
        const previousOffsetSign = previousOffsetSignRef.current;
        previousOffsetSignRef.current = offsetSign;
        if (offsetSign === 0) {
            opacity.set(previousOffsetSign > 0 ? withTiming(1, FADE) : 1);
        } else if (previousOffsetSign === 0) {
            const delayMs = offsetSign > 0 ? 0 : CROSS_FADE_MS;
            opacity.set(withDelay(delayMs, withTiming(0, FADE), ReduceMotion.Never));
        }
    }, [opacity, offsetSign]);

    const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    return (
        <Animated.View
            testID="dashboard-layer"
            aria-hidden={!isVisible}
            style={[
                StyleSheet.absoluteFill,
                { pointerEvents: isVisible ? 'auto' : 'none' },
                opacityStyle,
            ]}
        >
            {children}
        </Animated.View>
    );
}
