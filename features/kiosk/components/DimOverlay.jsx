import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ReduceMotion, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import useDimLevel from '../hooks/useDimLevel';
import useKioskState from '../hooks/useKioskState';
import useKioskStore from '../hooks/useKioskStore';
import { isBlockingTouches, isDimPhase } from '../utils/displayState';
import { startWakeFade } from '../utils/wakeFade';

export default function DimOverlay({ opacity, settings }) {
    const { dispatchDisplayEvent } = useKioskStore();
    const isDim = useKioskState((state) => isDimPhase(state.display.phase));
    const isBlocking = useKioskState((state) => isBlockingTouches(state.display));
    const dimLevel = useDimLevel(settings);
    const { fadeMs, overlayColor } = settings;

    useEffect(() => {
        if (isDim) {
            // "Reduce motion" would turn the fade into a sudden jump, and a fade has no motion.
            opacity.set(
                withTiming(dimLevel, { duration: fadeMs, reduceMotion: ReduceMotion.Never }),
            );
        } else {
            startWakeFade(opacity);
        }
    }, [opacity, isDim, dimLevel, fadeMs]);

    const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    return (
        <Animated.View
            testID="dim-overlay"
            accessible={isDim}
            aria-hidden={!isDim}
            role="button"
            aria-label="Wake the screen"
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={() => dispatchDisplayEvent('wakeRequested')}
            style={[
                StyleSheet.absoluteFill,
                { backgroundColor: overlayColor, pointerEvents: isBlocking ? 'auto' : 'none' },
                opacityStyle,
            ]}
        />
    );
}
