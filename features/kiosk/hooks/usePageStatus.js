import { useEffect, useReducer } from 'react';

import useTimeout from '../../../hooks/useTimeout';
import useNeedsSignIn from '../../home-server/hooks/useNeedsSignIn';
import { CRASH_COUNT_RESET_MS, LOAD_SETTLE_MS, LOAD_TIMEOUT_MS } from '../constants';
import { isInUse } from '../utils/displayState';
import { getRetryDelay, INITIAL_PAGE_STATUS, reducePageStatus } from '../utils/pageStatus';
import useKioskState from './useKioskState';
import useKioskStore from './useKioskStore';

function usePageTimers(dashboard, status, dispatch) {
    const isShowing = useKioskState((state) => state.isShowing);
    const isLoaded = status.phase === 'loaded';
    const isPending = status.phase === 'loading' || status.phase === 'reloading';

    useTimeout(
        () => dispatch({ type: 'loadTimeoutElapsed' }),
        isShowing && isPending ? LOAD_TIMEOUT_MS : null,
        status.viewKey,
    );
    useTimeout(
        () => dispatch({ type: 'retryRequested' }),
        isShowing ? getRetryDelay(status) : null,
        status.viewKey,
    );
    useTimeout(
        () => dispatch({ type: 'loadSettled' }),
        status.hasUnconfirmedLoad ? LOAD_SETTLE_MS : null,
    );
    useTimeout(
        () => dispatch({ type: 'stablePeriodElapsed' }),
        isLoaded && status.crashCount > 0 ? CRASH_COUNT_RESET_MS : null,
    );
    useTimeout(
        () => dispatch({ type: 'reloadIntervalElapsed' }),
        isLoaded && dashboard.reloadIntervalSec ? dashboard.reloadIntervalSec * 1000 : null,
    );
}

/** Returns the type of the event that is waiting for the page to be out of use, or null. */
function getDeferredEventType(dashboard, status) {
    if (status.phase !== 'loaded') return null;
    if (dashboard.returnToStartPage && status.currentUrl !== status.startPageUrl) {
        return 'startPageRequested';
    }
    return status.isReloadDue ? 'reloadRequested' : null;
}

/** Connects one page's status reducer to its timers, its credential and the Kiosk store. */
export default function usePageStatus(dashboard, isVisible) {
    const { publishPageStatus, registerPage } = useKioskStore();
    const [status, dispatch] = useReducer(reducePageStatus, INITIAL_PAGE_STATUS);
    const { id, name } = dashboard;
    const { phase, error } = status;

    useEffect(() => registerPage(id, dispatch), [registerPage, id]);
    useEffect(
        () => publishPageStatus({ id, name }, { phase, error }),
        [publishPageStatus, id, name, phase, error],
    );

    const needsSignIn = useNeedsSignIn(dashboard);
    useEffect(() => {
        dispatch({ type: needsSignIn ? 'credentialInvalidated' : 'credentialAvailable' });
    }, [needsSignIn]);

    const dueEventType = useKioskState(({ isShowing, display }) =>
        isShowing && !(isVisible && isInUse(display))
            ? getDeferredEventType(dashboard, status)
            : null,
    );
    useEffect(() => {
        if (dueEventType) dispatch({ type: dueEventType });
    }, [dueEventType]);

    usePageTimers(dashboard, status, dispatch);
    return [status, dispatch];
}
