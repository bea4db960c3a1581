import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { TEMPLATES } from '../../../constants/templates';
import { applyAlpha, radii, sizes, spacing } from '../../../constants/theme';
import useLayoutMetrics from '../../../hooks/useLayoutMetrics';

/** One round drawn to scale. It repeats the list below it, so screen readers skip it. */
export default function CycleTimeline({ entries }) {
    const { isTablet, isLandscape } = useLayoutMetrics();
    const hasLabels = isTablet || isLandscape;

    return (
        <View style={styles.timeline} aria-hidden>
            {entries.map(({ dashboard, durationSec }) => {
                const { color } = TEMPLATES[dashboard.templateId];
                const segmentStyle = {
                    flexGrow: durationSec,
                    backgroundColor: applyAlpha(color, 0.18),
                    borderBottomColor: color,
                };
                return (
                    <View
                        key={dashboard.id}
                        style={[styles.segment, hasLabels && styles.labelledSegment, segmentStyle]}
                    >
                        {hasLabels && (
                            <AppText variant="chip" numberOfLines={1}>
                                {dashboard.name}
                            </AppText>
                        )}
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    timeline: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
    segment: {
        flexBasis: 0,
        justifyContent: 'center',
        minWidth: spacing.lg,
        minHeight: spacing.xl,
        borderRadius: radii.badge,
        borderBottomWidth: 3,
    },
    labelledSegment: { minWidth: 80, minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
});
