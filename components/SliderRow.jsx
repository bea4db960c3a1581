import { useState } from 'react';

import { playSelectionHaptic } from '../services/haptics';
import Row from './Row';
import Slider from './Slider';

/**
 * A Row with a slider that calls `onSave` on release. `onDraftChange` receives the value during a
 * drag, and null once `onSave` has settled.
 */
export default function SliderRow({
    value,
    range,
    step,
    formatValue,
    onSave,
    onDraftChange,
    ...rowProps
}) {
    const [draftValue, setDraftValue] = useState(null);
    const shownValue = draftValue ?? value;

    function updateDraft(nextValue) {
        setDraftValue(nextValue);
        onDraftChange?.(nextValue);
    }

    async function commitValue(nextValue) {
        playSelectionHaptic();
        updateDraft(nextValue);
        await onSave(nextValue);
        updateDraft(null);
    }

    return (
        <Row {...rowProps} value={formatValue(shownValue)}>
            <Slider
                label={rowProps.title}
                value={shownValue}
                valueText={formatValue(shownValue)}
                range={range}
                step={step}
                onDrag={updateDraft}
                onCommit={commitValue}
            />
        </Row>
    );
}
