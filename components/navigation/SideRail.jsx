import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../../constants/theme';
import useLayoutMetrics from '../../hooks/useLayoutMetrics';
import AppText from '../AppText';
import BrandMark from '../BrandMark';
import IconButton from '../IconButton';
import NavigationTab from './NavigationTab';

/** A phone in landscape gets icons only, because labels do not fit its height. */
export default function SideRail({ tabs, onShowPanel }) {
    const { isTablet } = useLayoutMetrics();
    const insets = useSafeAreaInsets();
    const verticalPadding = isTablet ? spacing.xxl : spacing.lg;
    const insetStyle = {
        paddingTop: insets.top + verticalPadding,
        paddingBottom: insets.bottom + verticalPadding,
        paddingLeft: insets.left + spacing.sm,
    };

    return (
        <View style={[styles.rail, insetStyle]}>
            {isTablet && <BrandMark />}
            <View role="tablist" style={styles.tabs}>
                {tabs.map((tab) => (
                    <NavigationTab
                        key={tab.label}
                        {...tab}
                        hasCaption={isTablet}
                        style={[styles.item, styles.tab]}
                    />
                ))}
            </View>
            <View style={styles.item}>
                <IconButton
                    icon="maximize"
                    label="Show panel"
                    gradient="brand"
                    size={56}
                    onPress={onShowPanel}
                />
                {isTablet && (
                    <AppText variant="caption" color={colors.text} aria-hidden>
                        Show panel
                    </AppText>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    rail: {
        alignItems: 'center',
        gap: spacing.xxl,
        paddingRight: spacing.sm,
        borderRightWidth: 1,
        borderRightColor: colors.divider,
        backgroundColor: colors.rail,
    },
    tabs: { flex: 1, alignSelf: 'stretch', gap: spacing.sm },
    item: { alignItems: 'center', gap: 6 },
    tab: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md, borderRadius: radii.tile },
});
