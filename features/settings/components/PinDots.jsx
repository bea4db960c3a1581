import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withSequence,
    withTiming,
} from 'react-native-reanimated';

import { colors, radii, shadows, spacing } from '../../../constants/theme';
import { PIN_LENGTH } from '../utils/pinPolicy';

const DOT_SIZE = 16;
const SHAKE_OFFSETS = [-12, 10, -6, 4, 0];
const SHAKE_STEP = { duration: 60 };

/** Shows how many digits are entered, and shakes each time `rejectionCount` rises. */
export default function PinDots({ digitCount, hasError, rejectionCount }) {
    const offset = useSharedValue(0);
    const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

    useEffect(() => {
        if (rejectionCount === 0) return;
        offset.set(withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, SHAKE_STEP))));
    }, [offset, rejectionCount]);

    return (
        <Animated.View
            accessible
            role="img"
            aria-label={`${digitCount} of ${PIN_LENGTH} digits entered`}
            style={[styles.dots, shakeStyle]}
        >
            {Array.from({ length: PIN_LENGTH }, (_, index) => (
                <View
                    key={index}
                    style={[
                        styles.dot,
                        index < digitCount && styles.filled,
                        hasError && styles.rejected,
                    ]}
                />
            ))}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    dots: { flexDirection: 'row', gap: spacing.xl, paddingVertical: spacing.md },
    dot: {
        width: DOT_SIZE,
        height: DOT_SIZE,
        borderRadius: radii.pill,
        borderWidth: 2,
        borderColor: colors.secondaryText,
    },
    filled: {
        borderColor: colors.accentText,
        backgroundColor: colors.accentText,
        boxShadow: shadows.glow,
    },
    rejected: { borderColor: colors.errorText },
});
