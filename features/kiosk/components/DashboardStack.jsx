import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';

import useIsOffline from '../hooks/useIsOffline';
import useVisibleDashboardId from '../hooks/useVisibleDashboardId';
import CrossFadeLayer from './CrossFadeLayer';
import DashboardPage from './DashboardPage';

/** Changes with the fields that a web view reads only when it mounts. */
function getPageKey({ url, credentialRef, basicLoginRef, allowInsecureLocal, injectScript }) {
    return JSON.stringify([url, credentialRef, basicLoginRef, allowInsecureLocal, injectScript]);
}

/** Mounts the visible dashboard, and with preload every dashboard of the running cycle. */
export default function DashboardStack({ config }) {
    const { cycle, dashboards } = config;
    const visibleId = useVisibleDashboardId(config);
    const isOffline = useIsOffline();

    const preloadedEntries = cycle.enabled && cycle.preload ? cycle.entries : [];
    const mountedIds = [visibleId, ...preloadedEntries.map((entry) => entry.dashboardId)];
    const mountedDashboards = dashboards.filter(({ id }) => mountedIds.includes(id));
    const visibleIndex = mountedDashboards.findIndex(({ id }) => id === visibleId);

    return (
        // The iOS web view moves its content above the keyboard by itself.
        <KeyboardAvoidingView
            behavior="padding"
            enabled={Platform.OS === 'android'}
            style={styles.fill}
        >
            <View style={styles.fill}>
                {mountedDashboards.map((dashboard, index) => (
                    <CrossFadeLayer key={dashboard.id} offsetFromVisible={index - visibleIndex}>
                        <DashboardPage
                            key={getPageKey(dashboard)}
                            dashboard={dashboard}
                            isVisible={index === visibleIndex}
                            isOffline={isOffline}
                        />
                    </CrossFadeLayer>
                ))}
            </View>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
