import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import StatusMessage from '../../../../components/StatusMessage';
import { colors, gradients, radii, spacing } from '../../../../constants/theme';
import useCountdown from '../../../../hooks/useCountdown';
import useInactivityExemption from '../../../../hooks/useInactivityExemption';
import useLayoutMetrics from '../../../../hooks/useLayoutMetrics';

function formatCountdown(totalSec) {
    return `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`;
}

export default function PairingCodeCard({ code, expiresInSeconds, requestedAt, onRenew }) {
    const { isTablet } = useLayoutMetrics();
    const remainingSec = useCountdown(requestedAt + expiresInSeconds * 1000);
    useInactivityExemption(remainingSec > 0);

    if (remainingSec === 0) {
        return (
            <Card>
                <StatusMessage icon="clock" tone="warning" title="This code has expired">
                    <Button label="Get a new code" onPress={onRenew} />
                </StatusMessage>
            </Card>
        );
    }
    return (
        <Card variant="selected" style={styles.card}>
            <AppText
                variant={isTablet ? 'display' : 'title'}
                selectable
                isCentered
                aria-label={`Pairing code ${[...code].join(' ')}`}
                maxFontSizeMultiplier={1}
                style={styles.code}
            >
                {code}
            </AppText>
            <View style={styles.track}>
                <LinearGradient
                    {...gradients.brand}
                    style={[
                        styles.progress,
                        { width: `${(100 * remainingSec) / expiresInSeconds}%` },
                    ]}
                />
            </View>
            <AppText variant="secondary" role="timer" isCentered style={styles.countdown}>
                Works once. Expires in {formatCountdown(remainingSec)}
            </AppText>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { alignItems: 'center', gap: spacing.xl, paddingVertical: spacing.xxxl },
    code: { letterSpacing: 2 },
    track: {
        width: '70%',
        height: 6,
        borderRadius: radii.pill,
        backgroundColor: colors.controlFill,
    },
    progress: { height: '100%', borderRadius: radii.pill },
    countdown: { fontVariant: ['tabular-nums'] },
});
