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
    return (
        <Card style={[styles.card, isTablet && styles.tabletCard]}>
            {(isTablet || !isLandscape) && (
                <HubDiagram height={isTablet ? 170 : 96} panelLinkTone={tone} />
            )}
            <View style={styles.texts}>
                {badge ? <Badge label={badge} tone={tone} /> : null}
                <AppText
                    variant={isTablet ? 'headline' : 'heading'}
                    role="heading"
                    isCentered
                    style={styles.text}
                >
                    {title}
                </AppText>
                <AppText
                    variant={isTablet ? 'paragraph' : 'secondary'}
                    isCentered
                    style={styles.text}
                >
                    {message}
                </AppText>
                {children}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
    tabletCard: { gap: spacing.xxl, paddingHorizontal: spacing.xxl, paddingVertical: spacing.xxxl },
    texts: { alignItems: 'center', gap: spacing.sm },
    text: { width: '100%', maxWidth: sizes.dialogWidth },
});
