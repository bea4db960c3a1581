import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import RowContent from '../../../components/RowContent';
import { colors, radii, shadows, sizes, spacing } from '../../../constants/theme';
import useScreenPadding from '../../../hooks/useScreenPadding';
import useServices from '../../../hooks/useServices';
import { CORNER_LONG_PRESS_MS, CORNER_SIZE, THREE_FINGER_LONG_PRESS_MS } from '../constants';

const STORAGE_KEY = 'hasSeenGestureHint';

/** Teaches both Settings gestures, until the owner dismisses it. */
export default function GestureHint() {
    const { debugLog, preferences } = useServices();
    const padding = useScreenPadding(false);
    const [isVisible, setIsVisible] = useState(false);

    useEffect(() => {
        preferences.readValue(STORAGE_KEY, z.boolean()).then(
            (hasSeenHint) => setIsVisible(!hasSeenHint),
            (error) => debugLog.logError('Storage', error),
        );
    }, [debugLog, preferences]);

    function dismissHint() {
        setIsVisible(false);
        preferences
            .writeValue(STORAGE_KEY, true)
            .catch((error) => debugLog.logError('Storage', error));
    }

    if (!isVisible) return null;
    return (
        <View style={[styles.layout, padding.sides, { paddingBottom: padding.bottom }]}>
            <View style={styles.corner} />
            <Card style={styles.card}>
                <AppText variant="heading" role="heading">
                    Two ways into Settings
                </AppText>
                <RowContent
                    icon="more-horizontal"
                    title="Hold three fingers"
                    subtitle={`Anywhere, for ${THREE_FINGER_LONG_PRESS_MS / 1000} seconds`}
                />
                <RowContent
                    icon="arrow-up-right"
                    title="Hold the top right corner"
                    subtitle={`With one finger, for ${CORNER_LONG_PRESS_MS / 1000} seconds`}
                />
                <Button label="Got it" onPress={dismissHint} />
            </Card>
        </View>
    );
}

const styles = StyleSheet.create({
    layout: {
        ...StyleSheet.absoluteFill,
        alignItems: 'center',
        justifyContent: 'flex-end',
        pointerEvents: 'box-none',
    },
    corner: {
        position: 'absolute',
        top: -CORNER_SIZE,
        right: -CORNER_SIZE,
        width: 2 * CORNER_SIZE,
        height: 2 * CORNER_SIZE,
        borderRadius: radii.pill,
        borderWidth: 2,
        borderColor: colors.accent,
        backgroundColor: colors.accentFill,
        pointerEvents: 'none',
    },
    card: {
        width: '100%',
        maxWidth: sizes.dialogWidth,
        gap: spacing.lg,
        padding: spacing.xl,
        borderRadius: radii.sheet,
        backgroundColor: colors.raisedSurface,
        boxShadow: shadows.floating,
    },
});
