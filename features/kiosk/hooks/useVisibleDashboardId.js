import { useLayoutEffect } from 'react';

import useTimeout from '../../../hooks/useTimeout';
import { getIdleTimeoutMs } from '../utils/dimmingRules';
import useKioskState from './useKioskState';
import useKioskStore from './useKioskStore';

function getTurnDurationMs(config, dashboardId) {
    const entry = config.cycle.entries.find((item) => item.dashboardId === dashboardId);
    // A hub command can show a dashboard that is not in the cycle.
    return entry ? entry.durationSec * 1000 : getIdleTimeoutMs(config, dashboardId);
}

/** A signed-out page keeps its turn, because only its card offers the sign-in that repairs it. */
function isReadyForTurn(page) {
    return page?.phase === 'loaded' || page?.error?.code === 'signInRequired';
}

/** Runs the cycle, and returns the id of the dashboard to show. */
export default function useVisibleDashboardId(config) {
    const { cycle, dashboards, settings } = config;
    const { dispatchCycleEvent, publishPageStatus, showDashboard } = useKioskStore();
    const { dashboardId, turnCount } = useKioskState((state) => state.cyclePosition);
    const pages = useKioskState((state) => state.pages);
    const isAdvancing = useKioskState(
        (state) => cycle.enabled && state.isShowing && !state.display.isInteracting,
    );

    const cycleIds = cycle.entries.map((entry) => entry.dashboardId);
    const startId = cycle.enabled ? cycleIds[0] : settings.activeDashboardId;
    const dashboard = dashboards.find(({ id }) => id === dashboardId);
    const isPositionValid = dashboard !== undefined;

    useLayoutEffect(() => {
        showDashboard(startId);
        return () => showDashboard(null);
    }, [showDashboard, startId, cycle.enabled]);
    useLayoutEffect(() => {
        if (!isPositionValid) showDashboard(startId);
    }, [showDashboard, startId, isPositionValid]);

    const page = pages[dashboardId];
    const readyIds = cycleIds.filter((id) => !cycle.preload || isReadyForTurn(pages[id]));
    const shouldSkip = cycle.preload && page?.error && !isReadyForTurn(page) && readyIds.length > 0;
    const turnDurationMs = shouldSkip ? 0 : getTurnDurationMs(config, dashboardId);

    function endTurn() {
        // Without preload the page unmounts now, so its own load timeout would never be reported.
        if (!cycle.preload && page?.phase === 'loading' && !page.error) {
            publishPageStatus(dashboard, { phase: 'failed', error: { code: 'timeout' } });
        }
        dispatchCycleEvent({ type: 'turnEnded', cycleIds, readyIds });
    }

    useTimeout(endTurn, isAdvancing ? turnDurationMs : null, turnCount);

    return isPositionValid ? dashboardId : startId;
}
