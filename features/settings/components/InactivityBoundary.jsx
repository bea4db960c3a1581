import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import useAppNavigation from '../../../hooks/useAppNavigation';
import useServices from '../../../hooks/useServices';

const INACTIVITY_TIMEOUT_MS = 2 * 60_000;

/** Returns to the Kiosk when nobody uses `children`. Activity causes no render. */
export default function InactivityBoundary({ children }) {
    const { configStore, inactivityExemptions } = useServices();
    const hasDashboard = useStore(configStore, ({ config }) => config.dashboards.length > 0);
    const isExempt = useStore(inactivityExemptions, ({ exemptionCount }) => exemptionCount > 0);
    const showPanel = useEffectEvent(useAppNavigation().showPanel);
    const pathname = usePathname();
    const restartTimeoutRef = useRef(null);

    // A screen reader sends no touches, so a new `pathname` or a saved change is activity too.
    useEffect(() => {
        if (!hasDashboard || isExempt) return undefined;
        let timeout;
        function restartTimeout() {
            clearTimeout(timeout);
            timeout = setTimeout(() => showPanel(), INACTIVITY_TIMEOUT_MS);
        }
        restartTimeout();
        restartTimeoutRef.current = restartTimeout;
        const unsubscribe = configStore.subscribe(restartTimeout);
        return () => {
            unsubscribe();
            restartTimeoutRef.current = null;
            clearTimeout(timeout);
        };
    }, [configStore, hasDashboard, isExempt, pathname]);

    // These events bubble along the React tree, so they arrive from inside a Sheet's modal too.
    const reportActivity = () => restartTimeoutRef.current?.();
    return (
        <View
            onTouchStart={reportActivity}
            onTouchMove={reportActivity}
            onPointerDown={reportActivity}
            style={styles.boundary}
        >
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    boundary: { flex: 1 },
});
