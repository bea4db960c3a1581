import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { colors, fonts, radii, spacing } from '../../../constants/theme';
import { playSelectionHaptic } from '../../../services/haptics';

const DIGIT_ROWS = ['123', '456', '789'];

export default function PinKeypad({ keySize, disabled, canDelete, onDigit, onDelete }) {
    const keyStyle = [styles.key, { width: keySize, height: keySize }];

    function pressDigit(digit) {
        playSelectionHaptic();
        onDigit(digit);
    }

    const renderDigitKey = (digit) => (
        <Touchable
            key={digit}
            label={digit}
            disabled={disabled}
            onPress={() => pressDigit(digit)}
            style={[keyStyle, styles.digitKey]}
        >
            <AppText variant="headline" maxFontSizeMultiplier={1.3} style={styles.digit}>
                {digit}
            </AppText>
        </Touchable>
    );

    return (
        <View style={styles.keypad}>
            {DIGIT_ROWS.map((digits) => (
                <View key={digits} style={styles.row}>
                    {[...digits].map(renderDigitKey)}
                </View>
            ))}
            <View style={styles.row}>
                {renderDigitKey('0')}
                <Touchable
                    label="Delete last digit"
                    disabled={!canDelete}
                    onPress={onDelete}
                    style={keyStyle}
                >
                    <Icon name="delete" size={24} color={colors.text} />
                </Touchable>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    keypad: { gap: spacing.md },
    row: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.xl },
    key: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
    digitKey: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.raisedSurface },
    digit: { fontFamily: fonts.medium, letterSpacing: 0 },
});
