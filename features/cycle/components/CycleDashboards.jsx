import { StyleSheet } from 'react-native';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import RowContent from '../../../components/RowContent';
import Section from '../../../components/Section';
import StatusMessage from '../../../components/StatusMessage';
import { MIN_CYCLE_ENTRY_COUNT } from '../../../constants/limits';
import { spacing } from '../../../constants/theme';
import useDashboardLimit from '../../subscription/hooks/useDashboardLimit';
import useCycleUpdate from '../hooks/useCycleUpdate';
import { includeDashboard } from '../utils/cycleUpdates';
import CycleEntryList from './CycleEntryList';
import DashboardSummary from './DashboardSummary';

function TooFewDashboardsCard() {
    const { openAddDashboard } = useDashboardLimit();
    return (
        <Card variant="dashed">
            <StatusMessage
                icon="copy"
                title="A cycle needs two dashboards"
                message="Show the lights, then the energy graphs, then the weather, each for as long as you like."
            >
                <Button label="Add a dashboard" icon="plus" onPress={openAddDashboard} />
            </StatusMessage>
        </Card>
    );
}

function ExcludedDashboardCard({ dashboard }) {
    const updateCycle = useCycleUpdate();
    return (
        <Card style={styles.excludedCard}>
            <DashboardSummary dashboard={dashboard} />
            <Button
                label="Add"
                accessibilityLabel={`Add ${dashboard.name} to the cycle`}
                icon="plus"
                variant="secondary"
                isCompact
                onPress={() => updateCycle((cycle) => includeDashboard(cycle, dashboard.id))}
            />
        </Card>
    );
}

/** The dashboards in the cycle, in order, followed by those that can be added to it. */
export default function CycleDashboards({ dashboards, entries }) {
    const excludedDashboards = dashboards.filter(({ id }) =>
        entries.every((entry) => entry.dashboardId !== id),
    );

    if (dashboards.length < MIN_CYCLE_ENTRY_COUNT) {
        return (
            <Section label="In the cycle">
                <TooFewDashboardsCard />
            </Section>
        );
    }

    return (
        <>
            <Section label="In the cycle">
                {entries.length > 0 && <CycleEntryList entries={entries} />}
                {entries.length < MIN_CYCLE_ENTRY_COUNT && (
                    <Card variant="dashed">
                        <RowContent
                            icon="arrow-down"
                            title={entries.length === 0 ? 'Add two or more' : 'Add one more'}
                            subtitle="A cycle runs with at least two dashboards"
                        />
                    </Card>
                )}
            </Section>
            {excludedDashboards.length > 0 && (
                <Section label="Not in the cycle">
                    {excludedDashboards.map((dashboard) => (
                        <ExcludedDashboardCard key={dashboard.id} dashboard={dashboard} />
                    ))}
                </Section>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    excludedCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
