import { reduceCyclePosition } from './cyclePosition';

const CYCLE_IDS = ['a', 'b', 'c'];

test.each([
    ['advances to the next dashboard', 'a', CYCLE_IDS, 'b'],
    ['wraps at the end', 'c', CYCLE_IDS, 'a'],
    ['skips a dashboard that is not ready', 'a', ['a', 'c'], 'c'],
    ['stays when no dashboard is ready', 'b', [], 'b'],
    ['enters the cycle at its start from outside', 'x', CYCLE_IDS, 'a'],
])('turnEnded %s', (description, dashboardId, readyIds, expectedId) => {
    const event = { type: 'turnEnded', cycleIds: CYCLE_IDS, readyIds };

    expect(reduceCyclePosition({ dashboardId, turnCount: 4 }, event)).toEqual({
        dashboardId: expectedId,
        turnCount: 5,
    });
});
