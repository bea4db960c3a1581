function sortAndRenumber(items, indexField) {
    return [...items]
        .sort((first, second) => first[indexField] - second[indexField])
        .map((item, index) => ({ ...item, [indexField]: index }));
}

/**
 * Restores the invariants between fields: lists are in index order, and the cycle and the active
 * dashboard refer to dashboards that exist.
 */
export function normalizeConfig({ dashboards, cycle, settings }) {
    const sortedDashboards = sortAndRenumber(dashboards, 'sortIndex');
    const dashboardIds = sortedDashboards.map((dashboard) => dashboard.id);
    const entries = cycle.entries.filter((entry) => dashboardIds.includes(entry.dashboardId));
    const activeDashboardId = dashboardIds.includes(settings.activeDashboardId)
        ? settings.activeDashboardId
        : (dashboardIds[0] ?? null);
    return {
        dashboards: sortedDashboards,
        cycle: { ...cycle, entries: sortAndRenumber(entries, 'order') },
        settings: { ...settings, activeDashboardId },
    };
}

/** Merges `fields` into the dashboard with the same `id`, or appends them as a new dashboard. */
export function upsertDashboard(config, fields) {
    const { dashboards } = config;
    const isExisting = dashboards.some((dashboard) => dashboard.id === fields.id);
    return {
        ...config,
        dashboards: isExisting
            ? dashboards.map((item) => (item.id === fields.id ? { ...item, ...fields } : item))
            : [...dashboards, { ...fields, sortIndex: dashboards.length }],
    };
}

export function removeDashboard(config, dashboardId) {
    return { ...config, dashboards: config.dashboards.filter(({ id }) => id !== dashboardId) };
}
