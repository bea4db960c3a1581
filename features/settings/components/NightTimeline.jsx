import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../../constants/theme';
import { getNightSegments } from '../utils/nightTimeline';

/** One day from noon to noon, with the night window highlighted. */
export default function NightTimeline({ nightStart, nightEnd }) {
    return (
        <View aria-hidden style={styles.track}>
            {getNightSegments(nightStart, nightEnd).map(({ start, end }) => (
                <View
                    key={start}
                    style={[
                        styles.segment,
                        { left: `${start * 100}%`, width: `${(end - start) * 100}%` },
                    ]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        flex: 1,
        height: spacing.sm,
        borderRadius: radii.pill,
        overflow: 'hidden',
        backgroundColor: colors.controlFill,
    },
    segment: {
        position: 'absolute',
        height: '100%',
        minWidth: spacing.xs,
        borderRadius: radii.pill,
        backgroundColor: colors.accent,
    },
});
