import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../constants/theme';
import useLayoutMetrics from '../hooks/useLayoutMetrics';
import useScreenPadding from '../hooks/useScreenPadding';
import HeaderGlow from './HeaderGlow';
import ScreenHeader from './ScreenHeader';

/**
 * The frame of every setup screen: glow, header, scrolling content and a `footer` for the main
 * action, clear of the insets, the tab bar and the keyboard.
 *
 * `kind` is tab (large title), stack (Back), modal (Close) or bare (no header). `isWide` gives a
 * screen the width for two columns.
 */
export default function Screen({
    kind = 'stack',
    isWide = kind === 'tab',
    footer,
    contentStyle,
    scrollRef,
    children,
    ...headerProps
}) {
    const { isLandscape, isTablet } = useLayoutMetrics();
    const padding = useScreenPadding(kind === 'tab');
    const columnStyle = [styles.column, { maxWidth: isWide ? sizes.pageWidth : sizes.formWidth }];
    // A phone in landscape has no height to spare, so its footer scrolls with the content.
    const isFooterPinned = Boolean(footer) && (isTablet || !isLandscape);
    const footerView = footer ? <View style={styles.footer}>{footer}</View> : null;

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
            <HeaderGlow />
            <View style={[padding.sides, { paddingTop: padding.top }]}>
                <View style={columnStyle}>
                    {kind !== 'bare' && <ScreenHeader kind={kind} {...headerProps} />}
                </View>
            </View>
            <ScrollView
                ref={scrollRef}
                indicatorStyle="white"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[
                    styles.scrollContent,
                    padding.sides,
                    { paddingBottom: isFooterPinned ? spacing.lg : padding.bottom },
                ]}
            >
                <View style={[columnStyle, styles.content, contentStyle]}>{children}</View>
                {!isFooterPinned && footerView}
            </ScrollView>
            {isFooterPinned && (
                <View style={[padding.sides, { paddingBottom: padding.bottom }]}>{footerView}</View>
            )}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    scrollContent: { flexGrow: 1, paddingTop: spacing.xs },
    column: { width: '100%', alignSelf: 'center' },
    content: { flexGrow: 1, gap: spacing.xl },
    footer: {
        width: '100%',
        maxWidth: sizes.dialogWidth,
        alignSelf: 'center',
        gap: spacing.md,
        paddingTop: spacing.md,
    },
});
