import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
    GestureDetector,
    useCompetingGestures,
    usePanGesture,
    useTapGesture,
} from 'react-native-gesture-handler';

import { colors, gradients, radii, shadows, sizes } from '../constants/theme';

const TRACK_HEIGHT = 7;
const THUMB_SIZE = 28;
const DRAG_THRESHOLD = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Calls `onDrag` while the thumb moves, and `onCommit` once when it is released. */
export default function Slider({ label, value, valueText, range, step, onDrag, onCommit }) {
    const [width, setWidth] = useState(0);
    const span = range.max - range.min;

    function roundToStep(rawValue) {
        const steppedValue = Number((Math.round(rawValue / step) * step).toFixed(4));
        return Math.min(Math.max(steppedValue, range.min), range.max);
    }

    const getValueAt = (x) =>
        roundToStep(range.min + (span * (x - THUMB_SIZE / 2)) / (width - THUMB_SIZE));

    const dragGesture = usePanGesture({
        testID: `${label} drag`,
        disableReanimated: true,
        // A vertical drag belongs to the scroll view around the slider.
        activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
        failOffsetY: [-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD],
        onUpdate: ({ x }) => onDrag(getValueAt(x)),
        onDeactivate: ({ x }) => onCommit(getValueAt(x)),
    });
    const tapGesture = useTapGesture({
        disableReanimated: true,
        maxDistance: DRAG_THRESHOLD,
        onActivate: ({ x }) => onCommit(getValueAt(x)),
    });
    const gesture = useCompetingGestures(dragGesture, tapGesture);

    function handleAccessibilityAction({ nativeEvent }) {
        onCommit(roundToStep(nativeEvent.actionName === 'increment' ? value + step : value - step));
    }

    const position = `${((value - range.min) / span) * 100}%`;
    return (
        <GestureDetector gesture={gesture}>
            <View
                accessible
                // iOS gives role="slider" no trait, so VoiceOver could not adjust it.
                accessibilityRole="adjustable"
                aria-label={label}
                aria-valuetext={valueText}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={handleAccessibilityAction}
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                style={styles.slider}
            >
                <View style={styles.track}>
                    <LinearGradient
                        {...gradients.control}
                        style={[styles.fill, { width: position }]}
                    />
                </View>
                <View style={styles.thumbRange}>
                    <View style={[styles.thumb, { left: position }]} />
                </View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    slider: {
        justifyContent: 'center',
        height: sizes.touchTarget,
        marginVertical: (THUMB_SIZE - sizes.touchTarget) / 2,
    },
    track: {
        height: TRACK_HEIGHT,
        borderRadius: radii.pill,
        overflow: 'hidden',
        backgroundColor: colors.controlFill,
    },
    fill: { height: TRACK_HEIGHT },
    thumbRange: { position: 'absolute', left: 0, right: THUMB_SIZE },
    thumb: {
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: radii.pill,
        backgroundColor: colors.white,
        boxShadow: shadows.glow,
    },
});
