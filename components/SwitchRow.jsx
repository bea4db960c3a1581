import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, motion, opacities, radii } from '../constants/theme';
import Row from './Row';

const TRACK_WIDTH = 50;
const THUMB_SIZE = 26;
const THUMB_INSET = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;
const TIMING = { duration: motion.toggleMs };

function SwitchIndicator({ isOn, disabled }) {
    const trackStyle = useAnimatedStyle(() => ({
        backgroundColor: withTiming(isOn ? colors.accent : colors.strongBorder, TIMING),
    }));
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) }],
    }));
    return (
        <Animated.View style={[styles.track, disabled && styles.disabled, trackStyle]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
        </Animated.View>
    );
}

/** A Row whose whole line is the switch. */
export default function SwitchRow({ isOn, onChange, ...rowProps }) {
    return (
        <Row
            {...rowProps}
            role="switch"
            isChecked={isOn}
            onPress={() => onChange(!isOn)}
            trailing={<SwitchIndicator isOn={isOn} disabled={rowProps.disabled} />}
        />
    );
}

const styles = StyleSheet.create({
    track: { width: TRACK_WIDTH, padding: THUMB_INSET, borderRadius: radii.pill },
    thumb: {
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: radii.pill,
        backgroundColor: colors.white,
    },
    disabled: { opacity: opacities.disabled },
});
