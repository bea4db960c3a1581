import { MIN_CYCLE_ENTRY_COUNT } from '../constants/limits';
import { colors } from '../constants/theme';

/**
 * Returns the configuration that the Kiosk runs. This is the only place that applies the tier, and
 * it does not mutate `config`.
 */
export function getEffectiveConfig(config, isPro) {
    const { dashboards, cycle, settings } = config;
    if (isPro) {
        const enabled = cycle.enabled && cycle.entries.length >= MIN_CYCLE_ENTRY_COUNT;
        return { dashboards, cycle: { ...cycle, enabled }, settings };
    }
    return {
        dashboards: dashboards
            .filter((dashboard) => dashboard.id === settings.activeDashboardId)
            .map((dashboard) => ({ ...dashboard, injectScript: null })),
        cycle: { ...cycle, enabled: false, entries: [] },
        settings: {
            ...settings,
            nightEnabled: false,
            overlayColor: colors.black,
            proximityEnabled: false,
        },
    };
}

/** Returns whether the tier of `effectiveConfig` excludes the saved dashboard `dashboardId`. */
export function isDashboardLocked(effectiveConfig, dashboardId) {
    return !effectiveConfig.dashboards.some(({ id }) => id === dashboardId);
}
