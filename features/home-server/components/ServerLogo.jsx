import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
    cancelAnimation,
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';

import TemplateIcon from '../../../components/TemplateIcon';
import { TEMPLATES } from '../../../constants/templates';
import { applyAlpha, radii } from '../../../constants/theme';

const BRAND_COLOR = TEMPLATES.homeauto.color;
const INNER_RING_SCALE = 0.7;
const PULSE_MS = 1800;

function PulseRing() {
    const progress = useSharedValue(0);

    useEffect(() => {
        progress.set(withRepeat(withTiming(1, { duration: PULSE_MS }), -1));
        return () => cancelAnimation(progress);
    }, [progress]);

    const animatedStyle = useAnimatedStyle(() => ({
        opacity: 1 - progress.get(),
        transform: [{ scale: INNER_RING_SCALE + (1 - INNER_RING_SCALE) * progress.get() }],
    }));
    return <Animated.View style={[styles.ring, styles.pulseRing, animatedStyle]} />;
}

/** The Home Assistant logo inside two rings. */
export default function ServerLogo({ size, isPulsing }) {
    const innerSize = size * INNER_RING_SCALE;
    return (
        <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
            {isPulsing && <PulseRing />}
            <View style={[styles.ring, styles.innerRing, { width: innerSize, height: innerSize }]}>
                <TemplateIcon templateId="homeauto" size={size * 0.54} style={styles.logo} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    ring: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: applyAlpha(BRAND_COLOR, 0.14),
    },
    innerRing: {
        borderColor: applyAlpha(BRAND_COLOR, 0.32),
        backgroundColor: applyAlpha(BRAND_COLOR, 0.06),
    },
    pulseRing: {
        ...StyleSheet.absoluteFill,
        borderColor: applyAlpha(BRAND_COLOR, 0.6),
        backgroundColor: applyAlpha(BRAND_COLOR, 0.08),
    },
    logo: { backgroundColor: 'transparent' },
});
