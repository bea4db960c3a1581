import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Badge from '../../../../components/Badge';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import Icon from '../../../../components/Icon';
import Touchable from '../../../../components/Touchable';
import { spacing } from '../../../../constants/theme';
import useLayoutMetrics from '../../../../hooks/useLayoutMetrics';
import { getUrlHost } from '../../../../utils/httpUrl';
import DashboardSummary from '../../../cycle/components/DashboardSummary';
import useDashboardActions from '../../hooks/useDashboardActions';
import useDashboardStatus from '../../hooks/useDashboardStatus';
import DashboardActionsSheet from './DashboardActionsSheet';

const QUICK_ACTION_COUNT = 2;

function getBadges({ isActive, isInCycle, isLocked, needsSignIn, needsBasicLogin }) {
    return [
        isActive && { label: 'Active', tone: 'active' },
        isInCycle && { label: 'In cycle', tone: 'accent' },
        isLocked && { label: 'Locked', tone: 'neutral' },
        (needsSignIn || needsBasicLogin) && { label: 'Sign in', tone: 'warning' },
    ].filter(Boolean);
}

/** Opens a sheet of actions. A tablet has the room to show the first ones on the card too. */
export default function DashboardCard({ dashboard }) {
    const { isTablet } = useLayoutMetrics();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const status = useDashboardStatus(dashboard);
    const actions = useDashboardActions(dashboard, status);
    const badges = getBadges(status);
    const hint = [getUrlHost(dashboard.url), ...badges.map((badge) => badge.label)].join(', ');

    return (
        <Card variant={status.isActive ? 'selected' : 'plain'} style={styles.card}>
            <Touchable
                label={dashboard.name}
                accessibilityHint={hint}
                onPress={() => setIsSheetOpen(true)}
                style={styles.summary}
            >
                <DashboardSummary dashboard={dashboard}>
                    <View style={[styles.badges, badges.length > 0 && styles.spacedBadges]}>
                        {badges.map((badge) => (
                            <Badge key={badge.label} {...badge} />
                        ))}
                    </View>
                </DashboardSummary>
                <Icon name="more-horizontal" />
            </Touchable>
            {isTablet && (
                <View style={styles.actions}>
                    {actions.slice(0, QUICK_ACTION_COUNT).map((action) => (
                        <Button
                            key={action.label}
                            {...action}
                            accessibilityLabel={`${action.label}: ${dashboard.name}`}
                            variant="secondary"
                            isCompact
                            style={styles.action}
                        />
                    ))}
                </View>
            )}
            {isSheetOpen && (
                <DashboardActionsSheet
                    dashboard={dashboard}
                    isLocked={status.isLocked}
                    actions={actions}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, padding: 0 },
    summary: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.lg,
    },
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    spacedBadges: { marginTop: spacing.sm },
    actions: { flexDirection: 'row', gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
    action: { flex: 1 },
});
