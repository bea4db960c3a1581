import { isDashboardLocked } from '../../../utils/effectiveConfig';
import { getUrlHost } from '../../../utils/httpUrl';

/**
 * Returns the error code of each failing page by dashboard id. A code lasts until its page loads,
 * through retries and while the cycle has it unmounted.
 */
export function trackPageErrors(previousCodes, pages, { cycle }) {
    const cycleIds = cycle.enabled ? cycle.entries.map((entry) => entry.dashboardId) : [];
    const errorCodes = new Map();
    for (const dashboardId of [...cycleIds, ...Object.keys(pages)]) {
        const page = pages[dashboardId];
        const previousCode = page?.phase === 'loaded' ? null : previousCodes.get(dashboardId);
        const code = page?.error?.code ?? previousCode;
        if (code) errorCodes.set(dashboardId, code);
    }
    return errorCodes;
}

/** With proximity on, this omits each field whose changes would show that a person is there. */
function getActivityFields(kioskStatus, { settings, cycle }) {
    if (settings.proximityEnabled) {
        return {
            displayState: null,
            isKioskShowing: null,
            // A touch pauses the cycle, so the times of its steps would reveal one.
            visibleDashboardId: cycle.enabled ? null : kioskStatus.visibleDashboardId,
        };
    }
    return {
        displayState: kioskStatus.displayState,
        isKioskShowing: kioskStatus.isShowing,
        visibleDashboardId: kioskStatus.visibleDashboardId,
    };
}

/**
 * Returns everything that a panel reports. It includes only the host of a URL.
 *
 * @returns {import('../api').components['schemas']['PanelStatus']}
 */
export function buildPanelStatus({
    config,
    effectiveConfig,
    kioskStatus,
    errorCodes,
    isPageStable,
    powerState,
    appVersion,
}) {
    const failingDashboard = config.dashboards.find(({ id }) => errorCodes.has(id));
    return {
        ...getActivityFields(kioskStatus, effectiveConfig),
        pageError: failingDashboard
            ? { code: errorCodes.get(failingDashboard.id), host: getUrlHost(failingDashboard.url) }
            : null,
        isPageStable: isPageStable && !failingDashboard,
        batteryPercent: powerState.level === null ? null : Math.round(powerState.level * 100),
        isCharging: powerState.isCharging,
        appVersion,
        dashboards: config.dashboards.map(({ id, name, templateId }) => ({
            id,
            name,
            templateId,
            isLocked: isDashboardLocked(effectiveConfig, id),
        })),
    };
}
