import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** A single choice among `options`, each a `{ label, value }`. */
export default function ChipGroup({ label, options, value, onChange }) {
    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.label}
                        role="radio"
                        label={option.label}
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={[styles.chip, isSelected && styles.selectedChip]}
                    >
                        <AppText variant="chip">{option.label}</AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    chip: {
        alignItems: 'center',
        justifyContent: 'center',
        minWidth: 60,
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.md,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.subtleFill,
    },
    selectedChip: { borderColor: colors.selectedBorder, backgroundColor: colors.accentFill },
});
