import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../../components/AppText';
import IconCircle from '../../../components/IconCircle';
import { colors, spacing } from '../../../constants/theme';
import useLayoutMetrics from '../../../hooks/useLayoutMetrics';
import { PIN_LENGTH } from '../utils/pinPolicy';
import PinDots from './PinDots';
import PinKeypad from './PinKeypad';

const COMPACT_WINDOW_HEIGHT = 780;
const KEY_SIZES = { compact: 60, phone: 72, tablet: 88 };

/** A prompt and a keypad. The last digit calls `onSubmit(pin)`, which resolves false to reject. */
export default function PinEntry({ icon, title, message, error, disabled, action, onSubmit }) {
    const { isLandscape, isTablet } = useLayoutMetrics();
    const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT && !isTablet;
    const regularKeySize = isTablet ? KEY_SIZES.tablet : KEY_SIZES.phone;
    const [digits, setDigits] = useState('');
    const [rejectionCount, setRejectionCount] = useState(0);
    const hasError = Boolean(error) && digits === '';

    async function appendDigit(digit) {
        if (digits.length === PIN_LENGTH) return;
        const pin = digits + digit;
        setDigits(pin);
        if (pin.length < PIN_LENGTH) return;

        const isAccepted = await onSubmit(pin);
        setDigits('');
        if (!isAccepted) setRejectionCount(rejectionCount + 1);
    }

    return (
        <View style={[styles.entry, isLandscape && styles.sideBySide]}>
            <View style={styles.prompt}>
                {(!isCompact || isLandscape) && (
                    <IconCircle
                        name={icon}
                        tone={hasError ? 'error' : 'accent'}
                        size={isTablet ? 80 : 60}
                    />
                )}
                <AppText variant={isTablet ? 'title' : 'headline'} role="heading" isCentered>
                    {title}
                </AppText>
                <AppText
                    variant="paragraph"
                    color={hasError ? colors.errorText : undefined}
                    // A countdown would otherwise be announced every second.
                    aria-live={disabled ? 'off' : 'polite'}
                    isCentered
                >
                    {hasError ? error : message}
                </AppText>
                <PinDots
                    digitCount={digits.length}
                    hasError={hasError}
                    rejectionCount={rejectionCount}
                />
                {isLandscape && action}
            </View>
            <PinKeypad
                keySize={isCompact ? KEY_SIZES.compact : regularKeySize}
                disabled={disabled}
                canDelete={digits !== ''}
                onDigit={appendDigit}
                onDelete={() => setDigits(digits.slice(0, -1))}
            />
            {!isLandscape && action}
        </View>
    );
}

const styles = StyleSheet.create({
    entry: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
    sideBySide: { flexDirection: 'row', gap: 2 * spacing.xxxl },
    prompt: { flexShrink: 1, width: '100%', maxWidth: 360, alignItems: 'center', gap: spacing.md },
});
