import { parseDuration } from './duration';

const RANGE = { min: 15, max: 3600 };

test.each([
    [' 90 ', 1, 90],
    ['90s', 60, 90],
    ['2 Min', 1, 120],
    ['1,5', 60, 90],
    ['.5', 60, 30],
    ['1 hour', 1, 3600],
])('parses %j with a default unit of %d s as %d s', (text, unitSec, durationSec) => {
    expect(parseDuration(text, RANGE, unitSec)).toEqual({ durationSec });
});

test.each([
    ['', 'Enter a number, such as 45.'],
    ['-20', 'Enter a number, such as 45.'],
    ['1,200', 'Leave out the thousands separator.'],
    ['14', 'Choose between 15 s and 1 h.'],
    ['3601', 'Choose between 15 s and 1 h.'],
])('rejects %j with its cause', (text, error) => {
    expect(parseDuration(text, RANGE)).toEqual({ error });
});
