import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import Icon from '../../../components/Icon';
import { sizes } from '../../../constants/theme';
import useCycleUpdate from '../hooks/useCycleUpdate';
import { moveEntry } from '../utils/cycleUpdates';

/** The drag handle of an entry, with actions that do the same for a screen reader. */
export default function ReorderHandle({ dashboard, index, entryCount }) {
    const updateCycle = useCycleUpdate();
    const describePosition = (entryIndex) => `Position ${entryIndex + 1} of ${entryCount}`;
    const actions = [
        index > 0 && { name: 'moveUp', label: 'Move up' },
        index < entryCount - 1 && { name: 'moveDown', label: 'Move down' },
    ].filter(Boolean);

    async function handleAction({ nativeEvent }) {
        const toIndex = nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1;
        if (await updateCycle((cycle) => moveEntry(cycle, dashboard.id, toIndex))) {
            AccessibilityInfo.announceForAccessibility(describePosition(toIndex));
        }
    }

    return (
        <Sortable.Handle>
            <View
                accessible
                role="button"
                aria-label={`Reorder ${dashboard.name}`}
                aria-valuetext={describePosition(index)}
                accessibilityActions={actions}
                onAccessibilityAction={handleAction}
                style={styles.handle}
            >
                <Icon name="menu" />
            </View>
        </Sortable.Handle>
    );
}

const styles = StyleSheet.create({
    handle: {
        alignItems: 'center',
        justifyContent: 'center',
        width: sizes.touchTarget,
        height: sizes.touchTarget,
    },
});
