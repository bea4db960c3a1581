import { FREE_DASHBOARD_LIMIT, PRO_DASHBOARD_LIMIT } from '../../../constants/limits';
import useConfig from '../../../hooks/useConfig';
import useIsPro from './useIsPro';

export default function useDashboardLimit() {
    const { dashboards } = useConfig();
    const dashboardLimit = useIsPro() ? PRO_DASHBOARD_LIMIT : FREE_DASHBOARD_LIMIT;
    return { dashboardLimit, isAtLimit: dashboards.length >= dashboardLimit };
}
