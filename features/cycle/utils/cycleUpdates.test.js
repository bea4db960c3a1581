import { buildCycle, ENERGY, GREENHOUSE, KITCHEN } from '../../../test/helpers/configFixtures';
import {
    getLongerDuration,
    getShorterDuration,
    includeDashboard,
    moveEntry,
    setCycleEnabled,
} from './cycleUpdates';

const dashboards = [KITCHEN, ENERGY, GREENHOUSE];
const cycle = buildCycle(dashboards, [60, 40, 20]);

test.each([
    [10, 10, 20],
    [45, 40, 50],
    [60, 50, 90],
    [3599, 2700, 3600],
    [3600, 2700, 3600],
])('%i s steps down to %i s and up to %i s', (durationSec, shorterSec, longerSec) => {
    expect(getShorterDuration(durationSec)).toBe(shorterSec);
    expect(getLongerDuration(durationSec)).toBe(longerSec);
});

test('moveEntry renumbers the entries and keeps their durations', () => {
    expect(moveEntry(cycle, 'kitchen', 2)).toEqual(
        buildCycle([ENERGY, GREENHOUSE, KITCHEN], [40, 20, 60]),
    );
});

test('moveEntry ignores a dashboard that has left the cycle', () => {
    expect(moveEntry(cycle, 'deleted', 0)).toEqual(cycle);
});

test('includeDashboard ignores a dashboard that is already included', () => {
    expect(includeDashboard(cycle, 'energy')).toEqual(cycle);
});

test('setCycleEnabled adds no entry to a cycle that has one', () => {
    const singleEntryCycle = buildCycle([ENERGY]);
    expect(setCycleEnabled(singleEntryCycle, true, dashboards)).toEqual(singleEntryCycle);
});
