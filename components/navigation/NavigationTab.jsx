import { StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

export default function NavigationTab({ label, icon, isSelected, hasCaption, onPress, style }) {
    const color = isSelected ? colors.accentText : colors.secondaryText;
    return (
        <Touchable
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={onPress}
            style={[style, isSelected && styles.selected]}
        >
            <Icon name={icon} size={22} color={color} />
            {hasCaption && (
                <AppText variant="caption" color={color}>
                    {label}
                </AppText>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    selected: { backgroundColor: colors.accentFill },
});
