import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { colors } from '../constants/theme';

const GLOW_HEIGHT = 240;

export default function HeaderGlow() {
    const gradientId = useId();
    return (
        <View style={styles.glow} aria-hidden>
            <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
                <Defs>
                    <RadialGradient id={gradientId}>
                        <Stop offset="0" stopColor={colors.glow} stopOpacity={0.37} />
                        <Stop offset="0.55" stopColor={colors.glow} stopOpacity={0.12} />
                        <Stop offset="1" stopColor={colors.glow} stopOpacity={0} />
                    </RadialGradient>
                </Defs>
                <Ellipse cx={50} cy={0} rx={70} ry={100} fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    glow: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        height: GLOW_HEIGHT,
        pointerEvents: 'none',
    },
});
