import {
    formatTimeOfDay,
    getDelayToNightBoundary,
    isInNightWindow,
    parseTimeOfDay,
} from './nightWindow';

const HOUR_MS = 3_600_000;

test.each([
    ['21:59', '22:00', '06:00', false],
    ['22:00', '22:00', '06:00', true],
    ['00:00', '22:00', '06:00', true],
    ['05:59', '22:00', '06:00', true],
    ['06:00', '22:00', '06:00', false],
    ['14:00', '13:00', '15:00', true],
    ['23:00', '13:00', '15:00', false],
    ['22:00', '22:00', '22:00', false],
])('at %s, the window from %s to %s gives %s', (time, nightStart, nightEnd, expected) => {
    expect(isInNightWindow(new Date(`2027-01-09T${time}`), nightStart, nightEnd)).toBe(expected);
});

test('the delay at one boundary leads to the other', () => {
    expect(getDelayToNightBoundary(new Date('2027-01-09T22:00'), '22:00', '06:00')).toBe(
        8 * HOUR_MS,
    );
});

test('the delay is an hour shorter in the night when daylight saving time starts', () => {
    expect(getDelayToNightBoundary(new Date('2027-03-27T22:00'), '22:00', '06:00')).toBe(
        7 * HOUR_MS,
    );
});

test.each(['00:00', '02:30', '23:59'])(
    '%s round-trips on the day that skips an hour',
    (timeText) => {
        jest.useFakeTimers({ now: new Date(2027, 2, 28, 12) });
        expect(formatTimeOfDay(parseTimeOfDay(timeText))).toBe(timeText);
    },
);
