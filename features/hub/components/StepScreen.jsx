import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import IconCircle from '../../../components/IconCircle';
import Screen from '../../../components/Screen';
import { sizes, spacing } from '../../../constants/theme';
import useLayoutMetrics from '../../../hooks/useLayoutMetrics';
import useHubHost from '../hooks/useHubHost';

/** One short form or choice, with an introduction that sits beside it in a wide window. */
export default function StepScreen({ icon, headline, introduction, children, ...screenProps }) {
    const { hasTwoColumns, isTablet } = useLayoutMetrics();
    const host = useHubHost();
    return (
        <Screen
            {...screenProps}
            subtitle={host}
            isWide={hasTwoColumns}
            contentStyle={[isTablet && styles.centered, hasTwoColumns && styles.sideBySide]}
        >
            <View style={[styles.column, styles.introduction]}>
                {isTablet && <IconCircle name={icon} tone="accent" size={72} />}
                <AppText variant={hasTwoColumns ? 'display' : 'headline'}>{headline}</AppText>
                <AppText variant="paragraph">{introduction}</AppText>
            </View>
            <View style={[styles.column, styles.controls]}>{children}</View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    centered: { justifyContent: 'center', gap: spacing.xxxl, paddingBottom: sizes.tabBar },
    sideBySide: { flexDirection: 'row', gap: 2 * spacing.xxxl },
    column: { flexShrink: 1, width: '100%', maxWidth: sizes.dialogWidth, alignSelf: 'center' },
    introduction: { gap: spacing.md },
    controls: { gap: spacing.lg },
});
