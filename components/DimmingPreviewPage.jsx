import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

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
                <Image
                    source={require('../assets/preview-chart.svg')}
                    contentFit="fill"
                    style={StyleSheet.absoluteFill}
                    alt=""
                />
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
