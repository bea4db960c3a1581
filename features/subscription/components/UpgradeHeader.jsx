import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import BrandMark from '../../../components/BrandMark';
import { colors, spacing } from '../../../constants/theme';
import useLayoutMetrics from '../../../hooks/useLayoutMetrics';

export default function UpgradeHeader({ isPro }) {
    const { isTablet } = useLayoutMetrics();
    return (
        <View style={styles.header}>
            <BrandMark size={isTablet ? 88 : 64} />
            <AppText
                variant={isTablet ? 'display' : 'title'}
                role="heading"
                isCentered
                style={styles.title}
            >
                Duskpanel Pro
            </AppText>
            <AppText variant="paragraph" color={isPro ? colors.active : undefined} isCentered>
                {isPro ? 'You’re subscribed. Thank you.' : 'Get more from your wall panel.'}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { alignItems: 'center' },
    title: { marginTop: spacing.md },
});
