import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyAlpha, colors, radii, shadows, sizes, spacing } from '../../constants/theme';
import IconButton from '../IconButton';
import NavigationTab from './NavigationTab';

const SCRIM_COLORS = [0, 0.85, 1].map((alpha) => applyAlpha(colors.background, alpha));

function renderTab(tab) {
    return <NavigationTab key={tab.label} {...tab} style={styles.tab} />;
}

export default function FloatingTabBar({ tabs, onShowPanel }) {
    const insets = useSafeAreaInsets();
    const middleIndex = tabs.length / 2;
    return (
        <View style={[styles.dock, { paddingBottom: insets.bottom + spacing.lg }]}>
            <LinearGradient colors={SCRIM_COLORS} style={styles.scrim} />
            <View role="tablist" style={styles.bar}>
                {tabs.slice(0, middleIndex).map(renderTab)}
                <IconButton
                    icon="maximize"
                    label="Show panel"
                    gradient="brand"
                    size={sizes.tabBar + spacing.xs}
                    onPress={onShowPanel}
                    style={styles.panelButton}
                />
                {tabs.slice(middleIndex).map(renderTab)}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    dock: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        padding: spacing.xl,
        pointerEvents: 'box-none',
    },
    scrim: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        height: sizes.tabBar,
        paddingHorizontal: spacing.sm,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.raisedSurface,
        boxShadow: shadows.floating,
    },
    tab: {
        alignItems: 'center',
        justifyContent: 'center',
        width: 48,
        height: 48,
        borderRadius: radii.pill,
    },
    panelButton: { boxShadow: shadows.glow },
});
