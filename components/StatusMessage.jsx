import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../constants/theme';
import AppText from './AppText';
import IconCircle from './IconCircle';

/** An empty, loading, error, locked or success state. `children` are the next steps. */
export default function StatusMessage({ icon, tone, isLoading, title, message, children }) {
    return (
        <View style={styles.status}>
            {isLoading ? (
                <ActivityIndicator size="large" color={colors.accentText} aria-hidden />
            ) : (
                <IconCircle name={icon} tone={tone ?? 'accent'} size={72} />
            )}
            <AppText variant="heading" role="heading" isCentered style={styles.text}>
                {title}
            </AppText>
            {message ? (
                <AppText variant="paragraph" isCentered style={styles.text}>
                    {message}
                </AppText>
            ) : null}
            {children ? <View style={styles.actions}>{children}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    status: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.md,
        paddingVertical: spacing.xxl,
    },
    text: { width: '100%', maxWidth: 440 },
    actions: { width: '100%', maxWidth: 320, gap: spacing.sm, marginTop: spacing.md },
});
