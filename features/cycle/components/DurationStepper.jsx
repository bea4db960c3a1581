import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import Touchable from '../../../components/Touchable';
import { CYCLE_DURATION_SEC_RANGE } from '../../../constants/limits';
import { colors, sizes, spacing } from '../../../constants/theme';
import { formatDuration } from '../../../utils/formatting';
import useCycleUpdate from '../hooks/useCycleUpdate';
import { changeDuration, getLongerDuration, getShorterDuration } from '../utils/cycleUpdates';

// One unit keeps the value narrow, so that the buttons stay under the finger as it changes.
function formatStepperValue(durationSec) {
    const isWholeMinutes = durationSec > 60 && durationSec % 60 === 0;
    return isWholeMinutes ? formatDuration(durationSec) : `${durationSec} s`;
}

export default function DurationStepper({ dashboard, durationSec, onPressValue }) {
    const updateCycle = useCycleUpdate();
    const valueText = formatStepperValue(durationSec);

    function updateDuration(getNextDuration) {
        updateCycle((cycle) => changeDuration(cycle, dashboard.id, getNextDuration));
    }

    return (
        <View style={styles.stepper}>
            <IconButton
                icon="minus"
                label={`Less time for ${dashboard.name}`}
                disabled={durationSec === CYCLE_DURATION_SEC_RANGE.min}
                onPress={() => updateDuration(getShorterDuration)}
            />
            <Touchable
                label={`Time for ${dashboard.name}: ${valueText}`}
                accessibilityHint="Type an exact time"
                onPress={onPressValue}
                style={styles.value}
            >
                <AppText variant="button" color={colors.accentText}>
                    {valueText}
                </AppText>
            </Touchable>
            <IconButton
                icon="plus"
                label={`More time for ${dashboard.name}`}
                disabled={durationSec === CYCLE_DURATION_SEC_RANGE.max}
                onPress={() => updateDuration(getLongerDuration)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center' },
    value: {
        alignItems: 'center',
        justifyContent: 'center',
        minWidth: 72,
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.xs,
    },
});
