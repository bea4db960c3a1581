import { FIELD_LABELS } from '../../../utils/exportFileLabels';
import { formatDuration, formatFade, formatPercent } from '../../../utils/formatting';
import { formatTintName } from './tint';

const formatSwitch = (isOn) => (isOn ? 'On' : 'Off');
const formatTimeOfDay = (timeText, { formatClockTime }) => formatClockTime(timeText);

function formatDashboardId(dashboardId, { dashboards }) {
    return dashboards.find(({ id }) => id === dashboardId)?.name ?? 'None';
}

function formatCycleEntries(entries, context) {
    const steps = entries.map(
        ({ dashboardId, durationSec }) =>
            `${formatDashboardId(dashboardId, context)} (${formatDuration(durationSec)})`,
    );
    return steps.join(', ') || 'None';
}

/** A formatter for every field of `settings` and `cycle`, in the order that changes are listed. */
const FIELD_FORMATTERS = {
    activeDashboardId: formatDashboardId,
    dimLevel: formatPercent,
    idleSec: formatDuration,
    fadeMs: formatFade,
    keepAwake: formatSwitch,
    managedBrightness: formatSwitch,
    brightness: formatPercent,
    nightEnabled: formatSwitch,
    nightStart: formatTimeOfDay,
    nightEnd: formatTimeOfDay,
    nightDimLevel: formatPercent,
    proximityEnabled: formatSwitch,
    proximityAwaySec: formatDuration,
    proximitySensitivity: (level) => level[0].toUpperCase() + level.slice(1),
    overlayColor: formatTintName,
    enabled: formatSwitch,
    entries: formatCycleEntries,
    dimMode: (dimMode) => (dimMode === 'applyAcrossCycle' ? 'Dim as usual' : 'Stay bright'),
    preload: formatSwitch,
};

/**
 * Lists the settings that differ, as `{ field, label, currentText, nextText }`.
 *
 * @param {(timeText: string) => string} formatClockTime Formats "HH:mm" for this device.
 */
export function listSettingChanges(currentConfig, nextConfig, formatClockTime) {
    function formatField(field, { dashboards, cycle, settings }) {
        const value = { ...cycle, ...settings }[field];
        return FIELD_FORMATTERS[field](value, { dashboards, formatClockTime });
    }

    return Object.keys(FIELD_FORMATTERS)
        .map((field) => ({
            field,
            label: FIELD_LABELS[field],
            currentText: formatField(field, currentConfig),
            nextText: formatField(field, nextConfig),
        }))
        .filter(({ currentText, nextText }) => currentText !== nextText);
}

function compareDashboard(dashboard, currentDashboard) {
    if (!currentDashboard) return { dashboard, kind: 'added', changedLabels: [] };
    const changedLabels = Object.keys(dashboard)
        .filter((field) => field !== 'createdAt' && dashboard[field] !== currentDashboard[field])
        .map((field) => FIELD_LABELS[field]);
    return { dashboard, kind: changedLabels.length > 0 ? 'changed' : 'unchanged', changedLabels };
}

/**
 * Lists the dashboards of both configurations, as `{ dashboard, kind, changedLabels }`. `kind` is
 * added, changed, unchanged or removed.
 */
export function listDashboardChanges(currentConfig, nextConfig) {
    const findById = (config, { id }) => config.dashboards.find((dashboard) => dashboard.id === id);
    return [
        ...nextConfig.dashboards.map((dashboard) =>
            compareDashboard(dashboard, findById(currentConfig, dashboard)),
        ),
        ...currentConfig.dashboards
            .filter((dashboard) => !findById(nextConfig, dashboard))
            .map((dashboard) => ({ dashboard, kind: 'removed', changedLabels: [] })),
    ];
}
