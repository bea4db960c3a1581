import { StyleSheet, View } from 'react-native';

import { applyAlpha, radii, spacing, tones } from '../constants/theme';
import AppText from './AppText';

export default function Badge({ label, tone = 'accent' }) {
    const backgroundColor = applyAlpha(tones[tone].base, tone === 'accent' ? 0.26 : 0.15);
    return (
        <View style={[styles.badge, { backgroundColor }]}>
            <AppText variant="caption" color={tones[tone].text}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radii.badge },
});
