import { CYCLE_DURATION_SEC_RANGE } from '../../../constants/limits';

const { min: MIN_SEC, max: MAX_SEC } = CYCLE_DURATION_SEC_RANGE;

// The steps grow with the value, so that the whole range takes few presses.
const DURATION_STEPS_SEC = [20, 30, 40, 50, 60, 90, 120, 180, 240, 300, 600, 900, 1200, 1800, 2700];

export function getLongerDuration(durationSec) {
    return DURATION_STEPS_SEC.find((stepSec) => stepSec > durationSec) ?? MAX_SEC;
}

export function getShorterDuration(durationSec) {
    return DURATION_STEPS_SEC.findLast((stepSec) => stepSec < durationSec) ?? MIN_SEC;
}

function replaceEntries(cycle, entries) {
    return { ...cycle, entries: entries.map((entry, order) => ({ ...entry, order })) };
}

/** Appends an entry, whose duration the schema's default fills in. */
export function includeDashboard(cycle, dashboardId) {
    if (cycle.entries.some((entry) => entry.dashboardId === dashboardId)) return cycle;
    return replaceEntries(cycle, [...cycle.entries, { dashboardId }]);
}

export function excludeDashboard(cycle, dashboardId) {
    const otherEntries = cycle.entries.filter((entry) => entry.dashboardId !== dashboardId);
    return replaceEntries(cycle, otherEntries);
}

export function moveEntry(cycle, dashboardId, toIndex) {
    const movedEntries = cycle.entries.filter((entry) => entry.dashboardId === dashboardId);
    const { entries } = excludeDashboard(cycle, dashboardId);
    entries.splice(toIndex, 0, ...movedEntries);
    return replaceEntries(cycle, entries);
}

/** @param {(durationSec: number) => number} getNextDuration */
export function changeDuration(cycle, dashboardId, getNextDuration) {
    const entries = cycle.entries.map((entry) =>
        entry.dashboardId === dashboardId
            ? { ...entry, durationSec: getNextDuration(entry.durationSec) }
            : entry,
    );
    return replaceEntries(cycle, entries);
}

/** Switching on an empty cycle includes every dashboard, so that it runs at once. */
export function setCycleEnabled(cycle, enabled, dashboards) {
    const entries =
        enabled && cycle.entries.length === 0
            ? dashboards.map(({ id }) => ({ dashboardId: id }))
            : cycle.entries;
    return replaceEntries({ ...cycle, enabled }, entries);
}
