import { createStore } from 'zustand';

import { INITIAL_CYCLE_POSITION, reduceCyclePosition } from '../../cycle/utils/cyclePosition';
import { INITIAL_DISPLAY_STATE, reduceDisplayState } from '../utils/displayState';
import { createPageRegistry } from './pageRegistry';

/** A zustand store of the running Kiosk, with the events and commands that change it. */
export function createKioskStore({ configStore, debugLog }) {
    const store = createStore(() => ({
        isShowing: false,
        display: INITIAL_DISPLAY_STATE,
        cyclePosition: INITIAL_CYCLE_POSITION,
        pages: {},
        unlockedDashboardIds: [],
    }));
    const pageRegistry = createPageRegistry({ store, debugLog });
    const getVisibleDashboardId = () => store.getState().cyclePosition.dashboardId;

    function dispatchDisplayEvent(type) {
        const event = { type, dashboardId: getVisibleDashboardId() };
        store.setState(({ display }) => ({ display: reduceDisplayState(display, event) }));
    }

    function dispatchCycleEvent(event) {
        store.setState(({ cyclePosition }) => ({
            cyclePosition: reduceCyclePosition(cyclePosition, event),
        }));
    }

    function showDashboard(dashboardId) {
        dispatchCycleEvent({ type: 'dashboardRequested', dashboardId });
    }

    function reloadVisiblePage() {
        pageRegistry.dispatchToPage(getVisibleDashboardId(), { type: 'reloadRequested' });
    }

    const commandHandlers = {
        wake_display: () => dispatchDisplayEvent('wakeRequested'),
        dim_display: () => dispatchDisplayEvent('dimRequested'),
        reload_dashboard: reloadVisiblePage,
        show_dashboard: showDashboard,
    };

    function findCommandError({ name, dashboardId }) {
        const { isShowing, unlockedDashboardIds } = store.getState();
        if (!isShowing) return 'kiosk_not_showing';
        if (name !== 'show_dashboard' || unlockedDashboardIds.includes(dashboardId)) return null;
        const { dashboards } = configStore.getState().config;
        const isSaved = dashboards.some((dashboard) => dashboard.id === dashboardId);
        return isSaved ? 'dashboard_locked' : 'dashboard_not_found';
    }

    return {
        ...store,
        ...pageRegistry,
        commandNames: Object.keys(commandHandlers),
        dispatchCycleEvent,
        dispatchDisplayEvent,
        reloadVisiblePage,
        showDashboard,

        setIsShowing(isShowing) {
            store.setState({ isShowing });
            dispatchDisplayEvent(isShowing ? 'wakeRequested' : 'kioskHidden');
            if (isShowing) pageRegistry.dispatchToAllPages({ type: 'retryRequested' });
        },

        /** Carries out a hub command, which changes no saved setting. */
        runCommand(command) {
            const error = findCommandError(command);
            if (error) return { ok: false, error };
            commandHandlers[command.name](command.dashboardId);
            return { ok: true };
        },
    };
}
