import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { colors, sizes } from '../../../constants/theme';
import { playSelectionHaptic } from '../../../services/haptics';
import useDisplayTimers from '../hooks/useDisplayTimers';
import useKioskGestures from '../hooks/useKioskGestures';
import DimOverlay from './DimOverlay';
import RefreshIndicator from './RefreshIndicator';

/**
 * Lays the gestures and the dim overlay over `children`. It renders on each display event, which
 * does not re-render `children` because their elements are unchanged.
 */
export default function DimmableSurface({ config, children }) {
    const router = useRouter();
    const overlayOpacity = useSharedValue(0);
    const pullDistance = useSharedValue(0);

    function openSettings() {
        playSelectionHaptic();
        router.navigate('/settings');
    }

    useDisplayTimers(config);
    const gesture = useKioskGestures({
        overlayOpacity,
        pullDistance,
        onOpenSettings: openSettings,
    });

    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.surface}>
                <View
                    accessible
                    role="button"
                    aria-label="Open Settings"
                    accessibilityActions={[{ name: 'activate' }]}
                    onAccessibilityAction={openSettings}
                    style={styles.screenReaderTarget}
                />
                {children}
                <RefreshIndicator pullDistance={pullDistance} />
                <DimOverlay opacity={overlayOpacity} settings={config.settings} />
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    surface: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
    screenReaderTarget: {
        position: 'absolute',
        top: 0,
        right: 0,
        width: sizes.touchTarget,
        height: sizes.touchTarget,
    },
});
