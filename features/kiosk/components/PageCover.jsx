import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../constants/theme';
import useScreenPadding from '../../../hooks/useScreenPadding';

/** Hides a page that cannot be shown. */
export default function PageCover({ footer, children }) {
    const padding = useScreenPadding(false);
    return (
        <ScrollView
            bounces={false}
            style={styles.cover}
            contentContainerStyle={[
                styles.content,
                padding.sides,
                { paddingTop: padding.top, paddingBottom: padding.bottom + spacing.sm },
            ]}
        >
            <View style={styles.center}>{children}</View>
            {footer}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
    content: { flexGrow: 1, gap: spacing.lg },
    center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
