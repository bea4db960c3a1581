import { getLockoutMs } from './pinPolicy';

test.each([
    [0, 0],
    [4, 0],
    [5, 30_000],
    [6, 60_000],
    [9, 480_000],
    [10, 900_000],
    [5000, 900_000],
])('%i failures give a lockout of %i ms', (failureCount, expectedMs) => {
    expect(getLockoutMs(failureCount)).toBe(expectedMs);
});
