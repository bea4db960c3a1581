import { StyleSheet, View } from 'react-native';

import { applyAlpha, radii, spacing, tones } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

const ICONS_BY_TONE = {
    accent: 'info',
    active: 'check-circle',
    warning: 'alert-triangle',
    error: 'alert-circle',
};

/** A status message, with a button when `actionLabel` is given. */
export default function Banner({ message, tone = 'warning', icon, actionLabel, onAction }) {
    const { base, text } = tones[tone];
    const toneStyle = {
        backgroundColor: applyAlpha(base, 0.08),
        borderColor: applyAlpha(base, 0.27),
    };
    return (
        <View style={[styles.banner, toneStyle]}>
            <View style={styles.messageLine}>
                <Icon name={icon ?? ICONS_BY_TONE[tone]} color={text} />
                <AppText aria-live="polite" style={styles.message}>
                    {message}
                </AppText>
            </View>
            {actionLabel && (
                <Button label={actionLabel} variant="secondary" isCompact onPress={onAction} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: 14,
        borderRadius: radii.card,
        borderWidth: 1,
    },
    messageLine: {
        flexDirection: 'row',
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: 240,
        minWidth: 0,
        alignItems: 'center',
        gap: spacing.md,
    },
    message: { flex: 1, minWidth: 0 },
});
