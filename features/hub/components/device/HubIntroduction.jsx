import { StyleSheet, View } from 'react-native';

import Card from '../../../../components/Card';
import Note from '../../../../components/Note';
import RowContent from '../../../../components/RowContent';
import Section from '../../../../components/Section';
import { colors, spacing } from '../../../../constants/theme';
import HubAddressForm from './HubAddressForm';
import HubSummaryCard from './HubSummaryCard';

const BENEFITS = [
    {
        icon: 'bell',
        title: 'Know when a panel stops',
        subtitle: 'Get an alert when it goes offline, its page fails or its battery runs low',
    },
    {
        icon: 'smartphone',
        title: 'Control it from your phone',
        subtitle: 'Wake, dim, reload or switch dashboards, by hand or automation',
    },
    {
        icon: 'download-cloud',
        title: 'Replace it in a minute',
        subtitle: 'Restore its dashboards and settings onto a new tablet',
    },
];

export default function HubIntroduction() {
    return (
        <>
            <HubSummaryCard
                title="All your panels in one place"
                message="A hub is a small, free server that you run at home. It’s optional: this panel does everything else without one."
            >
                <HubAddressForm />
            </HubSummaryCard>
            <Section label="What a hub adds">
                <View style={styles.benefits}>
                    {BENEFITS.map((benefit) => (
                        <Card key={benefit.title} style={styles.benefit}>
                            <RowContent {...benefit} />
                        </Card>
                    ))}
                </View>
                <Note
                    icon="shield"
                    iconColor={colors.active}
                    text="Dashboard logins, the camera and presence never reach the hub."
                />
            </Section>
        </>
    );
}

const styles = StyleSheet.create({
    benefits: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    benefit: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
