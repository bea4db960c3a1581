import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, motion, radii, sizes, spacing } from '../constants/theme';
import useLayoutMetrics from '../hooks/useLayoutMetrics';
import AppText from './AppText';
import IconButton from './IconButton';

export const MODAL_ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/**
 * A bottom sheet on phones and a centred dialog on tablets, open for as long as it is mounted.
 * iOS presents one modal at a time, so a second step replaces the content of the same Sheet.
 */
export default function Sheet({ title, onClose, children }) {
    const { isTablet } = useLayoutMetrics();
    const insets = useSafeAreaInsets();
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={MODAL_ORIENTATIONS}
            onRequestClose={onClose}
        >
            <Pressable aria-hidden accessible={false} onPress={onClose} style={styles.backdrop} />
            <KeyboardAvoidingView
                behavior="padding"
                style={[styles.layout, { paddingTop: insets.top }, isTablet && styles.centered]}
            >
                <Animated.View
                    aria-modal
                    entering={FadeInDown.duration(motion.enterMs)}
                    onAccessibilityEscape={onClose}
                    style={[
                        styles.sheet,
                        isTablet ? styles.dialog : { paddingBottom: insets.bottom },
                    ]}
                >
                    <View style={styles.header}>
                        <AppText variant="heading" role="heading" style={styles.title}>
                            {title}
                        </AppText>
                        <IconButton icon="x" label="Close" onPress={onClose} />
                    </View>
                    <ScrollView
                        bounces={false}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.content}
                    >
                        {children}
                    </ScrollView>
                </Animated.View>
            </KeyboardAvoidingView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
    layout: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'flex-end',
        pointerEvents: 'box-none',
    },
    centered: { justifyContent: 'center' },
    sheet: {
        flexShrink: 1,
        width: '100%',
        maxWidth: sizes.dialogWidth,
        marginTop: spacing.lg,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.raisedSurface,
    },
    dialog: { marginBottom: spacing.lg, borderRadius: radii.sheet },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.xl,
        paddingTop: spacing.lg,
        paddingBottom: spacing.md,
    },
    title: { flex: 1 },
    content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
});
