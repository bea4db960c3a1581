/** @typedef {import('../api').components['schemas']['Panel']} Panel */

const AWAKE_BADGE = { label: 'Awake', tone: 'active' };
const DIMMED_BADGE = { label: 'Dimmed', tone: 'accent' };
const BADGES_BY_DISPLAY_STATE = {
    waking: AWAKE_BADGE,
    awake: AWAKE_BADGE,
    dimming: DIMMED_BADGE,
    dimmed: DIMMED_BADGE,
};

const ALERT_TEXTS = {
    offline: 'has been offline',
    page_failing: 'hasn’t been able to load a dashboard',
    battery_low: 'has been low on battery',
};

/** @param {Panel} panel */
export function getPanelBadge({ isOnline, status }) {
    if (!isOnline) return { label: 'Offline', tone: 'warning' };
    if (status?.pageError) return { label: 'Page failing', tone: 'error' };
    if (status?.isKioskShowing === false) return { label: 'In setup', tone: 'neutral' };
    return BADGES_BY_DISPLAY_STATE[status?.displayState] ?? { label: 'Online', tone: 'active' };
}

/**
 * Returns the `{ name, templateId }` to show for what is on a panel's screen.
 *
 * @param {Panel} panel
 */
export function describeVisibleDashboard({ status }) {
    const dashboards = status?.dashboards ?? [];
    const dashboard = dashboards.find(({ id }) => id === status.visibleDashboardId);
    if (dashboard) return dashboard;
    return { name: dashboards.length > 0 ? 'Cycling' : 'No dashboard yet', templateId: 'custom' };
}

/** Returns "78%, charging", or null when the panel reports no battery. */
function describeBattery(status) {
    if (!status || status.batteryPercent === null) return null;
    return `${status.batteryPercent}%${status.isCharging ? ', charging' : ''}`;
}

/** @param {Panel} panel */
export function summarizePanel({ isOnline, lastSeenAt, status }, formatTime) {
    const batteryText = describeBattery(status);
    if (isOnline) return batteryText ? `Battery ${batteryText}` : 'No battery reading';
    const batterySuffix = batteryText ? ` with battery at ${status.batteryPercent}%` : '';
    return `Last seen ${formatTime(lastSeenAt)}${batterySuffix}`;
}

export function describeAlert(panelName, { kind, startedAt, mailedAt }, formatTime) {
    const alertText = ALERT_TEXTS[kind] ?? 'has needed attention';
    const mailSuffix = mailedAt ? ' The hub has emailed you.' : '';
    return `${panelName} ${alertText} since ${formatTime(startedAt)}.${mailSuffix}`;
}
