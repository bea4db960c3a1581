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

/** Runs the cycle, and returns the id of the dashboard to show. */
export default function useVisibleDashboardId(config) {
    const { cycle, dashboards, settings } = config;
    const { dispatchCycleEvent, showDashboard } = useKioskStore();
    const { dashboardId, turnCount } = useKioskState((state) => state.cyclePosition);
    const pages = useKioskState((state) => state.pages);
    const isAdvancing = useKioskState(
        (state) => cycle.enabled && state.isShowing && !state.display.isInteracting,
    );

    const cycleIds = cycle.entries.map((entry) => entry.dashboardId);
    const startId = cycle.enabled ? cycleIds[0] : settings.activeDashboardId;
    const isPositionValid = dashboards.some(({ id }) => id === dashboardId);

    useLayoutEffect(() => {
        showDashboard(startId);
        return () => showDashboard(null);
    }, [showDashboard, startId, cycle.enabled]);
    useLayoutEffect(() => {
        if (!isPositionValid) showDashboard(startId);
    }, [showDashboard, startId, isPositionValid]);

    const readyIds = cycleIds.filter((id) => !cycle.preload || pages[id]?.phase === 'loaded');
    const shouldSkip = cycle.preload && Boolean(pages[dashboardId]?.error) && readyIds.length > 0;
    const turnDurationMs = shouldSkip ? 0 : getTurnDurationMs(config, dashboardId);
    useTimeout(
        () => dispatchCycleEvent({ type: 'turnEnded', cycleIds, readyIds }),
        isAdvancing ? turnDurationMs : null,
        turnCount,
    );

    return isPositionValid ? dashboardId : startId;
}
