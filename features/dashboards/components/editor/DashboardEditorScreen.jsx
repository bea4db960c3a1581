import { useLocalSearchParams } from 'expo-router';

import { TEMPLATE_IDS } from '../../../../constants/templates';
import useConfig from '../../../../hooks/useConfig';
import { getUrlOrigin } from '../../../../utils/httpUrl';
import useDashboardLimit from '../../../subscription/hooks/useDashboardLimit';
import useIsLocked from '../../hooks/useIsLocked';
import DashboardEditor from './DashboardEditor';

/** Resolves the route's parameters, which a deep link can set to anything. */
export default function DashboardEditorScreen() {
    const { dashboardId, serverUrl, templateId } = useLocalSearchParams();
    const savedDashboard = useConfig().dashboards.find(({ id }) => id === dashboardId);
    const isLocked = useIsLocked(dashboardId);
    const { isAtLimit } = useDashboardLimit();

    function getRestriction() {
        if (dashboardId === undefined) return isAtLimit ? 'limit' : null;
        if (!savedDashboard) return 'notFound';
        return isLocked ? 'locked' : null;
    }

    return (
        <DashboardEditor
            key={savedDashboard?.id}
            savedDashboard={savedDashboard}
            templateId={TEMPLATE_IDS.includes(templateId) ? templateId : 'custom'}
            initialUrl={getUrlOrigin(serverUrl)}
            restriction={getRestriction()}
        />
    );
}
