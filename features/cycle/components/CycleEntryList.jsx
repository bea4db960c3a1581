import { useState } from 'react';
import Sortable from 'react-native-sortables';

import DurationField from '../../../components/DurationField';
import Sheet from '../../../components/Sheet';
import { CYCLE_DURATION_SEC_RANGE } from '../../../constants/limits';
import { spacing } from '../../../constants/theme';
import { playSelectionHaptic } from '../../../services/haptics';
import useProGate from '../../subscription/hooks/useProGate';
import useCycleUpdate from '../hooks/useCycleUpdate';
import { changeDuration, moveEntry } from '../utils/cycleUpdates';
import CycleEntryCard from './CycleEntryCard';

export default function CycleEntryList({ entries }) {
    const updateCycle = useCycleUpdate();
    const { requirePro } = useProGate();
    const [editedDashboard, setEditedDashboard] = useState(null);
    // The grid keeps a dropped order by itself, so it is remounted when that order was not stored.
    const [rejectedDropCount, setRejectedDropCount] = useState(0);
    const closeSheet = () => setEditedDashboard(null);

    async function handleDragEnd({ key, fromIndex, toIndex }) {
        if (fromIndex === toIndex) return;
        const isSaved = await updateCycle((cycle) => moveEntry(cycle, key, toIndex));
        if (!isSaved) setRejectedDropCount((count) => count + 1);
    }

    function submitDuration(durationSec) {
        closeSheet();
        updateCycle((cycle) => changeDuration(cycle, editedDashboard.id, () => durationSec));
    }

    return (
        <>
            <Sortable.Grid
                key={rejectedDropCount}
                data={entries}
                keyExtractor={(entry) => entry.dashboardId}
                renderItem={({ item }) => (
                    <CycleEntryCard
                        entry={item}
                        entryCount={entries.length}
                        onTypeDuration={requirePro(setEditedDashboard)}
                    />
                )}
                rowGap={spacing.md}
                customHandle
                dragActivationDelay={0}
                activeItemScale={1.02}
                overDrag="vertical"
                itemsLayoutTransitionMode="reorder"
                onDragStart={playSelectionHaptic}
                onOrderChange={playSelectionHaptic}
                onDragEnd={handleDragEnd}
            />
            {editedDashboard && (
                <Sheet title={`Time for ${editedDashboard.name}`} onClose={closeSheet}>
                    <DurationField range={CYCLE_DURATION_SEC_RANGE} onSubmit={submitDuration} />
                </Sheet>
            )}
        </>
    );
}
