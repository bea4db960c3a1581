import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import useInactivityExemption from '../hooks/useInactivityExemption';
import { parseDuration } from '../utils/duration';
import { formatDuration } from '../utils/formatting';
import Button from './Button';
import ChipGroup from './ChipGroup';
import TextField from './TextField';

const UNIT_OPTIONS = [
    { label: 'Seconds', value: 1 },
    { label: 'Minutes', value: 60 },
];

/** Takes a typed duration, and calls `onSubmit` with its seconds when it is within `range`. */
export default function DurationField({ range, onSubmit }) {
    const [durationText, setDurationText] = useState('');
    const [unitSec, setUnitSec] = useState(range.min >= 60 ? 60 : 1);
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const { durationSec, error } = parseDuration(durationText, range, unitSec);
    useInactivityExemption(useIsFocused() && durationText !== '');

    function submitDuration() {
        setHasSubmitted(true);
        if (!error) onSubmit(durationSec);
    }

    return (
        <View style={styles.field}>
            <TextField
                label="Duration"
                hint={`From ${formatDuration(range.min)} to ${formatDuration(range.max)}`}
                error={hasSubmitted ? error : undefined}
                value={durationText}
                onChangeText={setDurationText}
                onSubmitEditing={submitDuration}
                inputMode="decimal"
                enterKeyHint="done"
                autoFocus
            />
            <View style={styles.actions}>
                <ChipGroup
                    label="Unit"
                    options={UNIT_OPTIONS}
                    value={unitSec}
                    onChange={setUnitSec}
                />
                <Button label="Set" icon="check" isCompact onPress={submitDuration} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.md },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        gap: spacing.sm,
    },
});
