import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { colors, radii, spacing } from '../constants/theme';
import { formatPercent } from '../utils/formatting';
import AppText from './AppText';
import DimmingPreviewPage from './DimmingPreviewPage';

/** A sample dashboard, half awake and half dimmed. A change of `fadeMs` replays the fade. */
export default function DimmingPreview({ dimLevel, overlayColor, fadeMs, dimmedLabel = 'Dimmed' }) {
    const fadeProgress = useSharedValue(1);
    const previousFadeMsRef = useRef(fadeMs);
    const overlayStyle = useAnimatedStyle(() => ({ opacity: dimLevel * fadeProgress.get() }));

    useEffect(() => {
        if (fadeMs === previousFadeMsRef.current) return;
        previousFadeMsRef.current = fadeMs;
        fadeProgress.set(0);
        fadeProgress.set(withTiming(1, { duration: fadeMs }));
    }, [fadeMs, fadeProgress]);

    return (
        <View
            accessible
            role="img"
            aria-label={`Preview of a dashboard dimmed by ${formatPercent(dimLevel)}`}
            style={styles.preview}
        >
            <View>
                <DimmingPreviewPage />
                <Animated.View
                    testID="dimming-preview-overlay"
                    style={[styles.overlay, { backgroundColor: overlayColor }, overlayStyle]}
                />
                <View style={styles.divider} />
            </View>
            <View style={styles.captions}>
                {['Awake', dimmedLabel].map((caption) => (
                    <AppText key={caption} variant="secondary" isCentered style={styles.caption}>
                        {caption}
                    </AppText>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    preview: { gap: spacing.sm },
    // One point larger than the page, whose antialiased corners would show as a light fringe.
    overlay: {
        position: 'absolute',
        top: -1,
        right: -1,
        bottom: -1,
        left: '50%',
        borderTopRightRadius: radii.tile,
        borderBottomRightRadius: radii.tile,
    },
    divider: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        left: '50%',
        width: 2,
        marginLeft: -1,
        backgroundColor: colors.accentText,
    },
    captions: { flexDirection: 'row' },
    caption: { flex: 1 },
});
