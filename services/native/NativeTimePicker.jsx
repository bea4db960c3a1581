import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import { formatTimeOfDay, parseTimeOfDay } from '../../utils/nightWindow';

/**
 * The system's time spinner in a Sheet, open while mounted. `value` and the argument of `onSelect`
 * are "HH:mm". The spinner follows the device's 12 or 24 hour setting by itself.
 */
export default function NativeTimePicker({ title, value, onSelect, onCancel }) {
    const [date, setDate] = useState(() => parseTimeOfDay(value));
    return (
        <Sheet title={title} onClose={onCancel}>
            <DateTimePicker
                mode="time"
                display="spinner"
                themeVariant="dark"
                accessibilityLabel={title}
                value={date}
                onValueChange={(event, nextDate) => setDate(nextDate)}
                style={styles.spinner}
            />
            <Button label="Done" onPress={() => onSelect(formatTimeOfDay(date))} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    spinner: { alignSelf: 'center' },
});
