import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { colors, gradients, radii, sizes } from '../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** A round button. `gradient` names one of the theme's gradients. */
export default function IconButton({ icon, gradient, size = sizes.touchTarget, style, ...props }) {
    return (
        <Touchable style={[styles.button, { width: size, height: size }, style]} {...props}>
            {gradient && <LinearGradient {...gradients[gradient]} style={styles.gradient} />}
            <Icon name={icon} size={Math.round(size * 0.45)} color={colors.white} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.border,
    },
    gradient: { ...StyleSheet.absoluteFill, borderRadius: radii.pill },
});
