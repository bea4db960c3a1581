import { useState } from 'react';
import Sortable from 'react-native-sortables';

import { spacing } from '../../../constants/theme';
import { playSelectionHaptic } from '../../../services/haptics';
import useCycleUpdate from '../hooks/useCycleUpdate';
import { moveEntry } from '../utils/cycleUpdates';
import CycleEntryCard from './CycleEntryCard';

export default function CycleEntryList({ entries }) {
    const updateCycle = useCycleUpdate();
    // The grid keeps a dropped order by itself, so it is remounted when that order was not stored.
    const [rejectedDropCount, setRejectedDropCount] = useState(0);

    async function handleDragEnd({ key, fromIndex, toIndex }) {
        if (fromIndex === toIndex) return;
        const isSaved = await updateCycle((cycle) => moveEntry(cycle, key, toIndex));
        if (!isSaved) setRejectedDropCount((count) => count + 1);
    }

    return (
        <Sortable.Grid
            key={rejectedDropCount}
            data={entries}
            keyExtractor={(entry) => entry.dashboardId}
            renderItem={({ item }) => <CycleEntryCard entry={item} entryCount={entries.length} />}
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
    );
}
