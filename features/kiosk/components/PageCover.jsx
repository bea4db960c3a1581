import { ScrollView, StyleSheet, View } from 'react-native';

import Note from '../../../components/Note';
import { colors, spacing } from '../../../constants/theme';
import useScreenPadding from '../../../hooks/useScreenPadding';

/** Hides a page that cannot be shown, and reminds the owner how to reach Settings. */
export default function PageCover({ children }) {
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
            <Note
                icon="sliders"
                text="For Settings, hold three fingers down, or one in the top right corner"
                isCentered
            />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
    content: { flexGrow: 1, gap: spacing.lg },
    center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
