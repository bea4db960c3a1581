import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Section from '../../../components/Section';
import TemplateIcon from '../../../components/TemplateIcon';
import { TEMPLATES } from '../../../constants/templates';
import { spacing } from '../../../constants/theme';

function getSetupRoute(templateId) {
    return templateId === 'homeauto'
        ? '/home-server'
        : { pathname: '/dashboard-editor', params: { templateId } };
}

/** One tile per template, each of which starts a new dashboard. */
export default function TemplateGrid({ columnCount }) {
    const router = useRouter();
    // With the gaps, one more tile of this width does not fit. The tiles then grow to fill the row.
    const flexBasis = `${100 / (columnCount + 1)}%`;

    return (
        <Section label="Choose what to show">
            <View style={styles.grid}>
                {Object.entries(TEMPLATES).map(([templateId, { name, description }]) => (
                    <Card
                        key={templateId}
                        variant={templateId === 'custom' ? 'dashed' : 'plain'}
                        label={name}
                        accessibilityHint={description}
                        onPress={() => router.navigate(getSetupRoute(templateId))}
                        style={[styles.tile, { flexBasis }]}
                    >
                        <TemplateIcon templateId={templateId} style={styles.icon} />
                        <AppText variant="row">{name}</AppText>
                        <AppText variant="secondary">{description}</AppText>
                    </Card>
                ))}
            </View>
        </Section>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    tile: { flexGrow: 1, paddingRight: spacing.sm },
    icon: { marginBottom: spacing.md },
});
