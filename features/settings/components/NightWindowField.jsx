import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import Note from '../../../components/Note';
import { spacing } from '../../../constants/theme';
import useServices from '../../../hooks/useServices';
import useTimeFormat from '../../../hooks/useTimeFormat';
import { settingsSchema } from '../../../utils/configSchema';
import { parseTimeOfDay } from '../../../utils/nightWindow';
import NightTimeline from './NightTimeline';

const FIELD_TITLES = { nightStart: 'Night starts', nightEnd: 'Night ends' };

/** Calls `onChange` with `{ nightStart }` or `{ nightEnd }` when the resulting window is valid. */
export default function NightWindowField({ nightStart, nightEnd, onChange }) {
    const { TimePicker } = useServices();
    const { formatTime, uses24hourClock } = useTimeFormat();
    const [editedField, setEditedField] = useState(null);
    const [errorMessage, setErrorMessage] = useState(null);
    const times = { nightStart, nightEnd };

    function selectTime(timeText) {
        const change = { [editedField]: timeText };
        const { error } = settingsSchema.safeParse({ ...times, ...change });
        setEditedField(null);
        setErrorMessage(error ? error.issues[0].message : null);
        if (!error) onChange(change);
    }

    function renderTimeButton(field) {
        const label = formatTime(parseTimeOfDay(times[field]));
        return (
            <Button
                label={label}
                accessibilityLabel={`${FIELD_TITLES[field]} at ${label}`}
                variant="secondary"
                isCompact
                onPress={() => setEditedField(field)}
            />
        );
    }

    return (
        <>
            <View style={styles.times}>
                {renderTimeButton('nightStart')}
                <NightTimeline nightStart={nightStart} nightEnd={nightEnd} />
                {renderTimeButton('nightEnd')}
            </View>
            {errorMessage && <Note text={errorMessage} isError />}
            {editedField && (
                <TimePicker
                    title={FIELD_TITLES[editedField]}
                    value={times[editedField]}
                    uses24hourClock={uses24hourClock}
                    onSelect={selectTime}
                    onCancel={() => setEditedField(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    times: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
