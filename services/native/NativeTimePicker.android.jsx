import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { formatTimeOfDay, parseTimeOfDay } from '../../utils/nightWindow';

/**
 * The system's time dialog, open while mounted. `value` and the argument of `onSelect` are "HH:mm".
 * The library's component would reset the dialog's selection whenever a callback changed identity.
 */
export default function NativeTimePicker({ value, uses24hourClock, onSelect, onCancel }) {
    const handleSelect = useEffectEvent(onSelect);
    const handleCancel = useEffectEvent(onCancel);

    useEffect(() => {
        DateTimePickerAndroid.open({
            mode: 'time',
            value: parseTimeOfDay(value),
            is24Hour: uses24hourClock,
            onValueChange: (event, date) => handleSelect(formatTimeOfDay(date)),
            onDismiss: () => handleCancel(),
            onError: () => handleCancel(),
        });
        return () => void DateTimePickerAndroid.dismiss('time');
    }, [value, uses24hourClock]);

    return null;
}
