import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import Banner from '../../../../components/Banner';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import IconButton from '../../../../components/IconButton';
import RowContent from '../../../../components/RowContent';
import Screen from '../../../../components/Screen';
import Section from '../../../../components/Section';
import StatusMessage from '../../../../components/StatusMessage';
import { PRO_DASHBOARD_LIMIT } from '../../../../constants/limits';
import { spacing } from '../../../../constants/theme';
import useConfig from '../../../../hooks/useConfig';
import useLayoutMetrics from '../../../../hooks/useLayoutMetrics';
import { PRO_LIMIT_MESSAGE } from '../../../subscription/components/RestrictionMessage';
import useDashboardLimit from '../../../subscription/hooks/useDashboardLimit';
import useProGate from '../../../subscription/hooks/useProGate';
import DashboardCard from './DashboardCard';

const CELL_PADDING = spacing.md / 2;

export default function DashboardListScreen() {
    const router = useRouter();
    const { dashboards } = useConfig();
    const { dashboardLimit, isAtLimit, openAddDashboard } = useDashboardLimit();
    const { isPro, badge, openUpgrade } = useProGate();
    const { isTablet, isLandscape } = useLayoutMetrics();
    const lockedCount = Math.max(0, dashboards.length - dashboardLimit);
    const isFull = isPro && isAtLimit;
    const cellStyle = [styles.cell, isLandscape && styles.halfCell];
    const addProps = {
        label: 'Add dashboard',
        icon: 'plus',
        disabled: isFull,
        onPress: openAddDashboard,
    };

    if (dashboards.length === 0) {
        return (
            <Screen kind="tab" title="Dashboards">
                <StatusMessage
                    icon="grid"
                    title="No dashboards yet"
                    message="Add one to turn this device into a wall panel."
                >
                    <Button {...addProps} />
                    <Button
                        label="Import a setup"
                        variant="text"
                        onPress={() => router.navigate('/import')}
                    />
                </StatusMessage>
            </Screen>
        );
    }

    return (
        <Screen
            kind="tab"
            title="Dashboards"
            action={
                isTablet ? (
                    <Button {...addProps} />
                ) : (
                    <IconButton {...addProps} gradient="control" size={48} />
                )
            }
        >
            {isFull && <Banner tone="accent" message={PRO_LIMIT_MESSAGE} />}
            {lockedCount > 0 && (
                <Banner
                    tone="accent"
                    icon="lock"
                    message="The free version shows one dashboard. The rest are locked, and kept as you left them."
                    actionLabel="See Duskpanel Pro"
                    onAction={openUpgrade}
                />
            )}
            <Section
                label={
                    lockedCount > 0
                        ? `${dashboardLimit} active, ${lockedCount} locked`
                        : `${dashboards.length} of ${dashboardLimit}`
                }
            >
                <View style={styles.grid}>
                    {dashboards.map((dashboard) => (
                        <View key={dashboard.id} style={cellStyle}>
                            <DashboardCard dashboard={dashboard} />
                        </View>
                    ))}
                    {lockedCount === 0 && !isFull && (
                        <View style={cellStyle}>
                            <Card
                                variant="dashed"
                                label="Add another"
                                accessibilityHint={badge}
                                onPress={openAddDashboard}
                                style={styles.addCard}
                            >
                                <RowContent
                                    icon="plus"
                                    title="Add another"
                                    badge={badge}
                                    subtitle={`Keep up to ${PRO_DASHBOARD_LIMIT} and cycle through them`}
                                />
                            </Card>
                        </View>
                    )}
                </View>
            </Section>
        </Screen>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
    cell: { width: '100%', padding: CELL_PADDING },
    halfCell: { width: '50%' },
    addCard: { flexGrow: 1, justifyContent: 'center' },
});
