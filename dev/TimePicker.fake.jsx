import { useState } from 'react';

import Button from '../components/Button';
import Sheet from '../components/Sheet';
import TextField from '../components/TextField';

/** Takes the time as "HH:mm" text, because the system picker exists only on a device. */
export default function FakeTimePicker({ title, value, onSelect, onCancel }) {
    const [timeText, setTimeText] = useState(value);
    const isValid = /^([01]\d|2[0-3]):[0-5]\d$/.test(timeText);
    return (
        <Sheet title={title} onClose={onCancel}>
            <TextField label="Time" value={timeText} onChangeText={setTimeText} />
            <Button label="Done" disabled={!isValid} onPress={() => onSelect(timeText)} />
        </Sheet>
    );
}
