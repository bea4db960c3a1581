import useNeedsSignIn from '../../home-server/hooks/useNeedsSignIn';
import useEffectiveConfig from '../../subscription/hooks/useEffectiveConfig';
import useBasicLogin from './useBasicLogin';
import useIsLocked from './useIsLocked';

export default function useDashboardStatus(dashboard) {
    const { cycle, settings } = useEffectiveConfig();
    const isLocked = useIsLocked(dashboard.id);
    const needsSignIn = useNeedsSignIn(dashboard);
    const basicLogin = useBasicLogin(dashboard);
    return {
        isActive: settings.activeDashboardId === dashboard.id,
        isInCycle: cycle.entries.some((entry) => entry.dashboardId === dashboard.id),
        isLocked,
        needsSignIn,
        needsBasicLogin: dashboard.basicLoginRef !== null && basicLogin === null,
    };
}
