export const INITIAL_CYCLE_POSITION = { dashboardId: null, turnCount: 0 };

function findNextDashboardId(currentId, cycleIds, readyIds) {
    const nextIndex = cycleIds.indexOf(currentId) + 1;
    const upcomingIds = [...cycleIds.slice(nextIndex), ...cycleIds.slice(0, nextIndex)];
    return upcomingIds.find((id) => readyIds.includes(id)) ?? currentId;
}

/** Tracks the visible dashboard. Each event starts a turn, even one on the same dashboard. */
export function reduceCyclePosition(position, event) {
    const turnCount = position.turnCount + 1;
    switch (event.type) {
        case 'dashboardRequested':
            return { dashboardId: event.dashboardId, turnCount };
        case 'turnEnded':
            return {
                dashboardId: findNextDashboardId(
                    position.dashboardId,
                    event.cycleIds,
                    event.readyIds,
                ),
                turnCount,
            };
        default:
            throw new Error(`Unknown cycle event type: ${event.type}`);
    }
}
