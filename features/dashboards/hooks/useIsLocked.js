import useEffectiveConfig from '../../subscription/hooks/useEffectiveConfig';

/** Returns whether the current tier leaves out the saved dashboard `dashboardId`. */
export default function useIsLocked(dashboardId) {
    return !useEffectiveConfig().dashboards.some((dashboard) => dashboard.id === dashboardId);
}
