import { Pressable, StyleSheet } from 'react-native';

import { opacities } from '../constants/theme';
import { playSelectionHaptic } from '../services/haptics';

const SELECTION_ROLES = ['radio', 'switch', 'tab'];

/** The base of every control: a role, a label, and pressed and disabled feedback. */
export default function Touchable({ label, role = 'button', disabled, onPress, style, ...props }) {
    function handlePress() {
        if (SELECTION_ROLES.includes(role)) playSelectionHaptic();
        onPress();
    }

    return (
        <Pressable
            role={role}
            aria-label={label}
            disabled={disabled}
            onPress={handlePress}
            style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: opacities.pressed },
    disabled: { opacity: opacities.disabled },
});
