import { StyleSheet } from 'react-native';

import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { colors, radii, sizes } from '../../../constants/theme';
import { isLightColor } from '../utils/tint';

/** A round colour option. It shows `icon`, or a check mark when it is selected. */
export default function TintSwatch({ name, color, icon, isSelected, onPress }) {
    return (
        <Touchable
            role="radio"
            label={name}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.swatch, { backgroundColor: color }, isSelected && styles.selected]}
        >
            {(icon || isSelected) && (
                <Icon
                    name={icon ?? 'check'}
                    size={18}
                    color={isLightColor(color) ? colors.black : colors.white}
                />
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    swatch: {
        alignItems: 'center',
        justifyContent: 'center',
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.strongBorder,
    },
    selected: { borderWidth: 2, borderColor: colors.accentText },
});
