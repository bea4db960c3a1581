/** Selects what other features may read from the Kiosk store. `pages` has mounted pages only. */
export function getKioskStatus({ isShowing, display, cyclePosition, pages }) {
    return {
        isShowing,
        displayState: display.phase,
        visibleDashboardId: cyclePosition.dashboardId,
        pages,
    };
}
