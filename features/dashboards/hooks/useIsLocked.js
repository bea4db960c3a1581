import { isDashboardLocked } from '../../../utils/effectiveConfig';
import useEffectiveConfig from '../../subscription/hooks/useEffectiveConfig';

export default function useIsLocked(dashboardId) {
    return isDashboardLocked(useEffectiveConfig(), dashboardId);
}
