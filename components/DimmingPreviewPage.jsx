import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, radii, spacing } from '../constants/theme';
import useLayoutMetrics from '../hooks/useLayoutMetrics';
import AppText from './AppText';
import Icon from './Icon';

const TILES = [
    { icon: 'thermometer', color: colors.warning, reading: '21.5°' },
    { icon: 'sun', color: colors.accent, reading: '3 on' },
    { icon: 'droplet', color: colors.active, reading: '46%' },
    { icon: 'zap', color: colors.error, reading: '412 W' },
];
const CHART_LINE =
    'M0 58C36 56 48 30 82 30S128 50 162 50 228 18 268 18 320 42 354 42 388 32 400 26';

/** The picture of a light dashboard under DimmingPreview's overlay. */
export default function DimmingPreviewPage() {
    const { isTablet } = useLayoutMetrics();
    return (
        <View aria-hidden style={[styles.page, isTablet && styles.tabletPage]}>
            <View style={styles.tiles}>
                {TILES.map(({ icon, color, reading }) => (
                    <View key={icon} style={[styles.widget, styles.tile]}>
                        <Icon name={icon} size={isTablet ? 20 : 16} color={color} />
                        <AppText
                            variant={isTablet ? 'button' : 'caption'}
                            color={colors.surface}
                            allowFontScaling={false}
                            numberOfLines={1}
                        >
                            {reading}
                        </AppText>
                    </View>
                ))}
            </View>
            <View style={styles.widget}>
                <Svg width="100%" height="100%" viewBox="0 0 400 80" preserveAspectRatio="none">
                    <Path d={`${CHART_LINE}V80H0Z`} fill={colors.selectedFill} />
                    <Path d={CHART_LINE} fill="none" stroke={colors.accent} strokeWidth={2.5} />
                </Svg>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    page: {
        height: 140,
        gap: spacing.sm,
        padding: spacing.sm,
        borderRadius: radii.tile,
        backgroundColor: colors.previewPage,
    },
    tabletPage: { height: 190, padding: spacing.md },
    tiles: { flex: 1, flexDirection: 'row', gap: spacing.sm },
    widget: {
        flex: 1,
        borderRadius: radii.badge,
        overflow: 'hidden',
        backgroundColor: colors.white,
    },
    tile: { justifyContent: 'space-between', padding: spacing.sm, paddingRight: 0 },
});
