import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { formatDuration } from '../utils/formatting';
import ChipGroup from './ChipGroup';
import DurationField from './DurationField';

const OTHER_OPTION = { label: 'Other', value: 'other' };

/**
 * Chooses seconds from `presets`, or any value in `range` under "Other". With `nullLabel` there is
 * also a chip for null.
 */
export default function DurationPicker({ label, value, presets, range, nullLabel, onChange }) {
    const [isTyping, setIsTyping] = useState(false);
    const options = [
        ...(nullLabel ? [{ label: nullLabel, value: null }] : []),
        ...presets.map((presetSec) => ({ label: formatDuration(presetSec), value: presetSec })),
    ];
    const isOther = isTyping || !options.some((option) => option.value === value);

    function selectValue(nextValue) {
        setIsTyping(nextValue === OTHER_OPTION.value);
        if (nextValue !== OTHER_OPTION.value) onChange(nextValue);
    }

    return (
        <View style={styles.picker}>
            <ChipGroup
                label={label}
                options={[...options, OTHER_OPTION]}
                value={isOther ? OTHER_OPTION.value : value}
                onChange={selectValue}
            />
            {isTyping && <DurationField range={range} onSubmit={selectValue} />}
        </View>
    );
}

const styles = StyleSheet.create({
    picker: { gap: spacing.lg },
});
