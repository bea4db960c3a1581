import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../../components/AppText';
import BrandMark from '../../../components/BrandMark';
import Card from '../../../components/Card';
import DimmingPreview from '../../../components/DimmingPreview';
import Note from '../../../components/Note';
import { colors, spacing } from '../../../constants/theme';
import useLayoutMetrics from '../../../hooks/useLayoutMetrics';
import { createDefaultConfig } from '../../../utils/configSchema';

// In a shorter window the preview would push every template off the first screen.
const MIN_WINDOW_HEIGHT_FOR_PREVIEW = 780;

const { dimLevel, overlayColor, fadeMs } = createDefaultConfig().settings;

export default function OnboardingIntro() {
    const { height } = useWindowDimensions();
    const { isTablet, hasTwoColumns } = useLayoutMetrics();

    return (
        <View style={styles.intro}>
            <View style={styles.brand}>
                <BrandMark size={isTablet ? 48 : 40} />
                <AppText variant="heading">Duskpanel</AppText>
            </View>
            <View style={styles.explainer}>
                <AppText
                    variant={isTablet ? 'display' : 'headline'}
                    role="heading"
                    maxFontSizeMultiplier={1.3}
                >
                    {'Your dashboard,\nalways on the wall.'}
                </AppText>
                <AppText variant="paragraph">
                    It dims when nobody needs it and wakes with a touch, right where you left it.
                </AppText>
            </View>
            {(hasTwoColumns || height >= MIN_WINDOW_HEIGHT_FOR_PREVIEW) && (
                <Card style={styles.preview}>
                    <DimmingPreview
                        dimLevel={dimLevel}
                        overlayColor={overlayColor}
                        fadeMs={fadeMs}
                    />
                </Card>
            )}
            <Note
                icon="shield"
                iconColor={colors.active}
                text="No account. No tracking. No cloud."
            />
        </View>
    );
}

const styles = StyleSheet.create({
    intro: { gap: spacing.xl },
    brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    explainer: { gap: spacing.md },
    preview: { padding: spacing.md },
});
