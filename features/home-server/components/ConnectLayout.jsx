import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../../components/AppText';
import Screen from '../../../components/Screen';
import { sizes, spacing } from '../../../constants/theme';
import useLayoutMetrics from '../../../hooks/useLayoutMetrics';
import ServerLogo from './ServerLogo';

const LOGO_HEIGHT_FRACTIONS = { landscape: 0.34, portrait: 0.2 };

/**
 * The frame of each step: one column in portrait and two in landscape. Only a tablet has room for
 * `headline` and `description`. A phone in portrait shows the logo unless `hasLongContent`.
 */
export default function ConnectLayout({
    headline,
    description,
    hasLongContent = false,
    isSearching = false,
    actions,
    children,
    ...screenProps
}) {
    const { height } = useWindowDimensions();
    const { isLandscape, isTablet } = useLayoutMetrics();
    const isLandscapePhone = isLandscape && !isTablet;
    const hasLogo = isTablet || !(isLandscape || hasLongContent);
    const logoSize = height * LOGO_HEIGHT_FRACTIONS[isLandscape ? 'landscape' : 'portrait'];

    return (
        <Screen
            title="Home Assistant"
            isWide={isLandscape}
            footer={isLandscape ? null : actions}
            contentStyle={[isTablet && styles.tabletContent, isLandscape && styles.columns]}
            {...screenProps}
        >
            {hasLogo && (
                <View style={[styles.block, styles.introduction, isLandscape && styles.column]}>
                    <ServerLogo size={Math.round(logoSize)} isPulsing={isSearching} />
                    {isTablet && (
                        <View style={styles.texts}>
                            <AppText variant="headline" isCentered>
                                {headline}
                            </AppText>
                            <AppText variant="paragraph" isCentered>
                                {description}
                            </AppText>
                        </View>
                    )}
                </View>
            )}
            <View
                style={[styles.block, !hasLogo && styles.stretched, isLandscape && styles.column]}
            >
                {children}
                {isLandscape && isTablet && <View style={styles.actions}>{actions}</View>}
            </View>
            {isLandscapePhone && actions && (
                <View style={[styles.actions, styles.actionColumn]}>{actions}</View>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    tabletContent: { justifyContent: 'center', gap: spacing.xxxl, paddingBottom: spacing.xxxl },
    columns: { flexDirection: 'row', justifyContent: 'space-evenly' },
    column: { flex: 1 },
    block: { width: '100%', maxWidth: sizes.dialogWidth, alignSelf: 'center', gap: spacing.xl },
    stretched: { flexGrow: 1, alignSelf: 'stretch', maxWidth: '100%' },
    introduction: { alignItems: 'center', paddingVertical: spacing.sm },
    texts: { maxWidth: '100%', gap: spacing.sm, paddingHorizontal: spacing.xxl },
    actions: { gap: spacing.md, paddingTop: spacing.sm },
    actionColumn: { flex: 0.6, paddingTop: spacing.xxl },
});
