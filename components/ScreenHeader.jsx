import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import useAppNavigation from '../hooks/useAppNavigation';
import AppText from './AppText';
import IconButton from './IconButton';

export default function ScreenHeader({ kind, title, subtitle, action, onBack }) {
    const { goBack } = useAppNavigation();
    const handleBack = onBack ?? goBack;
    return (
        <View style={styles.header}>
            {kind === 'stack' && (
                <IconButton icon="chevron-left" label="Back" onPress={handleBack} />
            )}
            <View style={styles.titles}>
                {title ? (
                    <AppText
                        variant={kind === 'tab' ? 'title' : 'heading'}
                        role="heading"
                        numberOfLines={2}
                        maxFontSizeMultiplier={1.3}
                    >
                        {title}
                    </AppText>
                ) : null}
                {subtitle ? (
                    <AppText variant="secondary" numberOfLines={2}>
                        {subtitle}
                    </AppText>
                ) : null}
            </View>
            {action}
            {kind === 'modal' && <IconButton icon="x" label="Close" onPress={handleBack} />}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: sizes.button,
        marginBottom: spacing.md,
    },
    titles: { flex: 1 },
});
