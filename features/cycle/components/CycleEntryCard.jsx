import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { sizes, spacing } from '../../../constants/theme';
import useCycleUpdate from '../hooks/useCycleUpdate';
import { excludeDashboard } from '../utils/cycleUpdates';
import DashboardSummary from './DashboardSummary';
import DurationStepper from './DurationStepper';
import ReorderHandle from './ReorderHandle';

const SINGLE_LINE_WINDOW_WIDTH = 720;

export default function CycleEntryCard({ entry, entryCount, onTypeDuration }) {
    const { dashboard, durationSec, order } = entry;
    const updateCycle = useCycleUpdate();
    const isSingleLine = useWindowDimensions().width >= SINGLE_LINE_WINDOW_WIDTH;

    const controls = (
        <View style={styles.line}>
            <DurationStepper
                dashboard={dashboard}
                durationSec={durationSec}
                onPressValue={() => onTypeDuration(dashboard)}
            />
            <Touchable
                label={`Remove ${dashboard.name} from the cycle`}
                onPress={() => updateCycle((cycle) => excludeDashboard(cycle, dashboard.id))}
                style={styles.removeButton}
            >
                <Icon name="x" />
            </Touchable>
        </View>
    );

    return (
        <Card style={styles.card}>
            <View style={styles.line}>
                <DashboardSummary dashboard={dashboard} />
                {isSingleLine && controls}
                <ReorderHandle dashboard={dashboard} index={order} entryCount={entryCount} />
            </View>
            {!isSingleLine && controls}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md, paddingRight: spacing.sm },
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.xs,
    },
    removeButton: {
        alignItems: 'center',
        justifyContent: 'center',
        width: sizes.touchTarget,
        height: sizes.touchTarget,
    },
});
