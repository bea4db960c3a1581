import { useRouter } from 'expo-router';

import { FREE_DASHBOARD_LIMIT, PRO_DASHBOARD_LIMIT } from '../../../constants/limits';
import useConfig from '../../../hooks/useConfig';
import useProGate from './useProGate';

/** At the limit, `openAddDashboard` opens Upgrade instead. */
export default function useDashboardLimit() {
    const router = useRouter();
    const { dashboards } = useConfig();
    const { isPro, openUpgrade } = useProGate();
    const dashboardLimit = isPro ? PRO_DASHBOARD_LIMIT : FREE_DASHBOARD_LIMIT;
    const isAtLimit = dashboards.length >= dashboardLimit;
    const openAddDashboard = isAtLimit ? openUpgrade : () => router.navigate('/add-dashboard');
    return { dashboardLimit, isAtLimit, openAddDashboard };
}
