export function getIdleTimeoutMs({ dashboards, settings }, dashboardId) {
    const dashboard = dashboards.find(({ id }) => id === dashboardId);
    return (dashboard?.idleSecondsOverride ?? settings.idleSec) * 1000;
}

export function isDimmingSuspended({ cycle }) {
    return cycle.enabled && cycle.dimMode === 'disabledWhileCycling';
}
