import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { applyAlpha, colors, gradients, radii, sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const TEXT_COLORS = {
    primary: colors.white,
    secondary: colors.text,
    destructive: colors.errorText,
    text: colors.accentText,
};

/** `variant` is primary, secondary, destructive or text. A busy button ignores presses. */
export default function Button({
    label,
    accessibilityLabel = label,
    variant = 'primary',
    icon,
    isCompact = false,
    isBusy = false,
    disabled = false,
    onPress,
    style,
}) {
    const color = TEXT_COLORS[variant];
    return (
        <Touchable
            label={accessibilityLabel}
            aria-busy={isBusy}
            disabled={disabled || isBusy}
            onPress={onPress}
            style={[
                styles.button,
                styles[variant],
                isCompact && styles.compact,
                isBusy && styles.busy,
                style,
            ]}
        >
            {variant === 'primary' && (
                <LinearGradient {...gradients.control} style={StyleSheet.absoluteFill} />
            )}
            {isBusy && <ActivityIndicator color={color} aria-hidden />}
            {icon && !isBusy && <Icon name={icon} size={isCompact ? 16 : 18} color={color} />}
            <AppText
                variant={isCompact ? 'chip' : 'button'}
                color={color}
                isCentered
                style={styles.label}
            >
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        minHeight: sizes.button,
        paddingHorizontal: spacing.xxl,
        paddingVertical: spacing.sm,
        borderRadius: radii.pill,
        overflow: 'hidden',
    },
    secondary: { backgroundColor: colors.controlFill },
    destructive: { backgroundColor: applyAlpha(colors.error, 0.16) },
    text: { minHeight: sizes.touchTarget },
    compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
    busy: { opacity: 1 },
    label: { flexShrink: 1 },
});
