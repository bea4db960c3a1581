import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';

import { gradients } from '../constants/theme';

export default function BrandMark({ size = 48 }) {
    const frame = { width: size, height: size };
    return (
        <LinearGradient {...gradients.brand} style={[frame, { borderRadius: size * 0.29 }]}>
            <Image source={require('../assets/brand-mark.svg')} style={frame} alt="" />
        </LinearGradient>
    );
}
