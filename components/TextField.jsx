import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, fonts, radii, sizes, spacing, typography } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Note from './Note';
import Touchable from './Touchable';

const LITERAL_INPUT = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };

const INPUT_PROPS_BY_KIND = {
    text: {},
    literal: LITERAL_INPUT,
    address: { ...LITERAL_INPUT, inputMode: 'url' },
    email: { ...LITERAL_INPUT, inputMode: 'email', autoComplete: 'email' },
    password: { ...LITERAL_INPUT, autoComplete: 'current-password' },
};

/** A labelled TextInput. `kind` is text, literal, address, email or password. */
export default function TextField({
    label,
    kind = 'text',
    icon,
    hint,
    error,
    inputStyle,
    onBlur,
    ...inputProps
}) {
    const [isFocused, setIsFocused] = useState(false);
    const [isRevealed, setIsRevealed] = useState(false);

    function handleBlur() {
        setIsFocused(false);
        onBlur?.();
    }

    return (
        <View style={styles.field}>
            <AppText variant="label" style={styles.label} aria-hidden>
                {label}
            </AppText>
            <View style={[styles.box, isFocused && styles.focusedBox, error && styles.invalidBox]}>
                {icon && <Icon name={icon} size={18} />}
                <TextInput
                    aria-label={label}
                    keyboardAppearance="dark"
                    placeholderTextColor={colors.secondaryText}
                    selectionColor={colors.accent}
                    secureTextEntry={kind === 'password' && !isRevealed}
                    disableFullscreenUI
                    onFocus={() => setIsFocused(true)}
                    onBlur={handleBlur}
                    style={[styles.input, inputStyle]}
                    {...INPUT_PROPS_BY_KIND[kind]}
                    {...inputProps}
                />
                {kind === 'password' && (
                    <Touchable
                        label={`${isRevealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
                        onPress={() => setIsRevealed(!isRevealed)}
                        style={styles.revealButton}
                    >
                        <Icon name={isRevealed ? 'eye-off' : 'eye'} size={18} />
                    </Touchable>
                )}
            </View>
            {error || hint ? <Note text={error || hint} isError={Boolean(error)} /> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.sm },
    label: { paddingHorizontal: spacing.xs },
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    focusedBox: { borderColor: colors.accent },
    invalidBox: { borderColor: colors.error },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: sizes.textField - 2,
        paddingHorizontal: 0,
        outlineWidth: 0,
        outlineStyle: 'solid',
        fontFamily: fonts.regular,
        fontSize: typography.row.fontSize,
        color: colors.text,
    },
    revealButton: {
        alignItems: 'center',
        justifyContent: 'center',
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        marginRight: -spacing.md,
    },
});
