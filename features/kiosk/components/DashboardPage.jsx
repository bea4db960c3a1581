import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import usePageScript from '../hooks/usePageScript';
import usePageStatus from '../hooks/usePageStatus';
import { isDashboardSite } from '../utils/navigationPolicy';
import { getRetryDelay, hasLiveView } from '../utils/pageStatus';
import BackToDashboardButton from './BackToDashboardButton';
import DashboardWebView from './DashboardWebView';
import LoadingCover from './LoadingCover';
import PageErrorCard from './PageErrorCard';
import RetryStatus from './RetryStatus';

const OFFLINE_ERROR = { code: 'offline' };

/** One dashboard: its web view, and whatever covers it while it is loading or failing. */
function DashboardPage({ dashboard, isVisible, isOffline }) {
    const [status, dispatch] = usePageStatus(dashboard, isVisible);
    const pageScript = usePageScript(dashboard);
    const error = isOffline ? OFFLINE_ERROR : status.error;
    const isCovered = error !== null || status.phase === 'loading';
    const isOtherSite =
        status.currentUrl !== null && !isDashboardSite(status.currentUrl, dashboard.url);

    return (
        <>
            <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
                {hasLiveView(status) && (
                    <DashboardWebView
                        key={status.viewKey}
                        dashboard={dashboard}
                        pageScript={pageScript}
                        phase={status.phase}
                        isVisible={isVisible}
                        dispatch={dispatch}
                    />
                )}
            </View>
            {!isCovered && isOtherSite && (
                <BackToDashboardButton onPress={() => dispatch({ type: 'startPageRequested' })} />
            )}
            {isCovered && !error && <LoadingCover dashboard={dashboard} />}
            {error && (
                <PageErrorCard
                    dashboard={dashboard}
                    error={error}
                    onRetry={() => dispatch({ type: 'reloadRequested' })}
                >
                    <RetryStatus
                        key={status.phase}
                        phase={status.phase}
                        retryDelayMs={getRetryDelay(status)}
                        isVisible={isVisible}
                    />
                </PageErrorCard>
            )}
        </>
    );
}

// The stack renders on a status change of any page.
export default memo(DashboardPage);
