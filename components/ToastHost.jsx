import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { colors, motion, radii, shadows, sizes } from '../constants/theme';
import useScreenPadding from '../hooks/useScreenPadding';
import useServices from '../hooks/useServices';
import useTimeout from '../hooks/useTimeout';
import { playSuccessHaptic } from '../services/haptics';
import Banner from './Banner';

const TOAST_DURATION_MS = 5000;

export default function ToastHost() {
    const { toasts } = useServices();
    const toast = useStore(toasts, (state) => state.toast);
    const padding = useScreenPadding(false);

    useTimeout(toasts.hideToast, toast ? TOAST_DURATION_MS : null, toast);
    useEffect(() => {
        if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
        if (toast?.tone === 'active') playSuccessHaptic();
    }, [toast]);

    if (!toast) return null;
    return (
        <View style={[styles.host, padding.sides, { top: padding.top }]}>
            <Animated.View entering={FadeInUp.duration(motion.enterMs)} style={styles.toast}>
                <Banner message={toast.message} tone={toast.tone} />
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    host: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'none' },
    toast: {
        width: '100%',
        maxWidth: sizes.dialogWidth,
        borderRadius: radii.card,
        backgroundColor: colors.raisedSurface,
        boxShadow: shadows.floating,
    },
});
