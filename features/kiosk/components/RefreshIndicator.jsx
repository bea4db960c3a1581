import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../../../components/Icon';
import { colors, radii, shadows, sizes, spacing } from '../../../constants/theme';
import { PULL_TRIGGER_DISTANCE } from '../constants';
import useKioskState from '../hooks/useKioskState';

// A timed reload never runs during an interaction, so it shows no indicator.
function isManualReload({ display, pages, cyclePosition }) {
    return display.isInteracting && pages[cyclePosition.dashboardId]?.phase === 'reloading';
}

export default function RefreshIndicator({ pullDistance }) {
    const isReloading = useKioskState(isManualReload);
    const maxTranslateY = useSafeAreaInsets().top + sizes.button + spacing.xxl;

    const pullStyle = useAnimatedStyle(() => {
        const pullProgress = Math.min(Math.max(pullDistance.get() / PULL_TRIGGER_DISTANCE, 0), 1);
        const progress = isReloading ? 1 : pullProgress;
        return {
            opacity: progress,
            transform: [
                { translateY: progress * maxTranslateY },
                { rotate: `${progress * 360}deg` },
            ],
        };
    });

    return (
        <Animated.View aria-hidden={!isReloading} style={[styles.indicator, pullStyle]}>
            {isReloading ? (
                <ActivityIndicator color={colors.accentText} aria-label="Reloading" />
            ) : (
                <Icon name="rotate-cw" size={22} color={colors.accentText} />
            )}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    indicator: {
        position: 'absolute',
        top: -sizes.button,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        width: sizes.button,
        height: sizes.button,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.selectedBorder,
        backgroundColor: colors.raisedSurface,
        boxShadow: shadows.floating,
        pointerEvents: 'none',
    },
});
