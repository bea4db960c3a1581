import { StyleSheet, View } from 'react-native';

import AppText from '../../../../components/AppText';
import Badge from '../../../../components/Badge';
import Card from '../../../../components/Card';
import { sizes, spacing } from '../../../../constants/theme';
import useLayoutMetrics from '../../../../hooks/useLayoutMetrics';
import HubDiagram from './HubDiagram';

/** The state of this device's link to a hub. `tone` colours both the `badge` and the link. */
export default function HubSummaryCard({ tone, badge, title, message, children }) {
    const { isTablet, isLandscape } = useLayoutMetrics();
    const textProps = { isCentered: !isLandscape, style: styles.text };
    return (
        <Card
            style={[styles.card, isTablet && styles.tabletCard, isLandscape && styles.sideBySide]}
        >
            <View style={styles.column}>
                <HubDiagram height={isTablet ? 176 : 100} panelLinkTone={tone} />
            </View>
            <View style={[styles.column, styles.texts, !isLandscape && styles.centered]}>
                {badge ? <Badge label={badge} tone={tone} /> : null}
                <AppText variant={isTablet ? 'headline' : 'heading'} role="heading" {...textProps}>
                    {title}
                </AppText>
                <AppText variant={isTablet ? 'paragraph' : 'secondary'} {...textProps}>
                    {message}
                </AppText>
                {children}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { alignItems: 'center', justifyContent: 'center', gap: spacing.md },
    tabletCard: { gap: spacing.xxxl, padding: spacing.xxxl },
    sideBySide: { flexDirection: 'row' },
    column: { flexShrink: 1, width: '100%', maxWidth: sizes.dialogWidth },
    texts: { alignItems: 'flex-start', gap: spacing.sm },
    centered: { alignItems: 'center' },
    text: { width: '100%' },
});
