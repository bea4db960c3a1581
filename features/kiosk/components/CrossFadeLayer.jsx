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
    const side = Math.sign(offsetFromVisible);
    const isVisible = side === 0;
    const opacity = useSharedValue(isVisible ? 1 : 0);
    const previousSideRef = useRef(side);

    useLayoutEffect(() => {
        const previousSide = previousSideRef.current;
        previousSideRef.current = side;
        if (side === 0) {
            opacity.set(previousSide > 0 ? withTiming(1, FADE) : 1);
        } else if (previousSide === 0) {
            const delayMs = side > 0 ? 0 : CROSS_FADE_MS;
            opacity.set(withDelay(delayMs, withTiming(0, FADE), ReduceMotion.Never));
        }
    }, [opacity, side]);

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
