import { StyleSheet, View } from 'react-native';

import { colors, spacing, typography } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

/** A small line of text with an icon. An error note is announced by screen readers. */
export default function Note({ text, icon, iconColor, isError = false, isCentered = false }) {
    const color = isError ? colors.errorText : colors.secondaryText;
    const iconName = isError ? 'alert-circle' : icon;
    return (
        <View style={[styles.note, isCentered && styles.centered]}>
            {iconName && (
                <View style={styles.icon}>
                    <Icon name={iconName} size={15} color={iconColor ?? color} />
                </View>
            )}
            <AppText
                variant="secondary"
                color={color}
                role={isError ? 'alert' : undefined}
                aria-live={isError ? 'polite' : undefined}
                style={styles.text}
            >
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    note: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
    centered: { justifyContent: 'center' },
    icon: { height: typography.secondary.lineHeight, justifyContent: 'center' },
    text: { flexShrink: 1, minWidth: 0 },
});
