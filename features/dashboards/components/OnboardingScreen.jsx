import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import { spacing } from '../../../constants/theme';
import useLayoutMetrics from '../../../hooks/useLayoutMetrics';
import OnboardingIntro from './OnboardingIntro';
import TemplateGrid from './TemplateGrid';

const SHORTCUTS = [
    { label: 'Import a setup', icon: 'download', route: '/import' },
    { label: 'Use a hub', icon: 'server', route: '/hub' },
];

export default function OnboardingScreen() {
    const router = useRouter();
    const { isTablet, isLandscape, hasTwoColumns } = useLayoutMetrics();
    const isGridWide = !hasTwoColumns && (isTablet || isLandscape);

    return (
        <Screen kind="bare" isWide contentStyle={hasTwoColumns ? styles.sideBySide : styles.stack}>
            <View style={hasTwoColumns && styles.introColumn}>
                <OnboardingIntro />
            </View>
            <View style={hasTwoColumns && styles.gridColumn}>
                <TemplateGrid columnCount={isGridWide ? 4 : 2} />
                <View style={styles.shortcuts}>
                    {SHORTCUTS.map(({ route, ...buttonProps }) => (
                        <Button
                            key={route}
                            {...buttonProps}
                            variant="text"
                            isCompact
                            onPress={() => router.navigate(route)}
                        />
                    ))}
                </View>
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    stack: { justifyContent: 'center', gap: spacing.xxl },
    sideBySide: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxxl },
    introColumn: { flex: 4, paddingHorizontal: spacing.lg },
    gridColumn: { flex: 5 },
    shortcuts: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        marginTop: spacing.md,
    },
});
