import { formatPickerDate, parsePickerDate } from './pickerDate';

test.each(['00:00', '02:30', '23:59'])(
    '%s round-trips on the day that skips an hour',
    (timeText) => {
        jest.useFakeTimers({ now: new Date(2027, 2, 28, 12) });
        expect(formatPickerDate(parsePickerDate(timeText))).toBe(timeText);
    },
);
