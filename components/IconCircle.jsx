import { StyleSheet, View } from 'react-native';

import { applyAlpha, colors, radii, tones } from '../constants/theme';
import Icon from './Icon';

export default function IconCircle({ name, size = 40, tone }) {
    const backgroundColor = tone ? applyAlpha(tones[tone].base, 0.14) : colors.subtleFill;
    return (
        <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
            <Icon name={name} size={size * 0.45} color={tones[tone ?? 'accent'].text} />
        </View>
    );
}

const styles = StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
