import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

const GLOW_HEIGHT = 240;

export default function HeaderGlow() {
    return (
        <View style={styles.glow} aria-hidden>
            <Image
                source={require('../assets/header-glow.svg')}
                contentFit="fill"
                style={StyleSheet.absoluteFill}
            />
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
