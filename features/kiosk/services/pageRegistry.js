import { describePageError } from '../utils/pageErrorText';
import { isRendererError } from '../utils/pageStatus';

/** Links the mounted pages, which each own their status, to `pages` in the Kiosk store. */
export function createPageRegistry({ store, debugLog }) {
    const dispatchersByDashboardId = new Map();
    const recoveryListeners = new Set();

    function reportErrorChange(dashboard, error, previousError) {
        if (error) {
            debugLog.logError(dashboard.name, describePageError(error).summary);
            return;
        }
        debugLog.logInfo(dashboard.name, 'Showing again');
        if (!isRendererError(previousError)) return;
        for (const listener of recoveryListeners) {
            listener({ dashboardId: dashboard.id, cause: previousError.code });
        }
    }

    return {
        /** Returns a function that unregisters the page. */
        registerPage(dashboardId, dispatch) {
            dispatchersByDashboardId.set(dashboardId, dispatch);
            return () => {
                dispatchersByDashboardId.delete(dashboardId);
                const pages = { ...store.getState().pages };
                delete pages[dashboardId];
                store.setState({ pages });
            };
        },

        publishPageStatus(dashboard, { phase, error }) {
            const { pages } = store.getState();
            const previousError = pages[dashboard.id]?.error;
            store.setState({ pages: { ...pages, [dashboard.id]: { phase, error } } });
            if (error?.code !== previousError?.code) {
                reportErrorChange(dashboard, error, previousError);
            }
        },

        dispatchToPage: (dashboardId, event) => dispatchersByDashboardId.get(dashboardId)?.(event),

        dispatchToAllPages(event) {
            for (const dispatch of dispatchersByDashboardId.values()) dispatch(event);
        },

        /** Calls `listener({ dashboardId, cause })` when a crashed or frozen page shows again. */
        onPageRecovery(listener) {
            recoveryListeners.add(listener);
            return () => {
                recoveryListeners.delete(listener);
            };
        },
    };
}
