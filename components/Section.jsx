import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import AppText from './AppText';

/** A labelled stack of cards. */
export default function Section({ label, children }) {
    return (
        <View style={styles.section}>
            <AppText variant="label" role="heading" style={styles.label}>
                {label}
            </AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: 10 },
    label: { paddingHorizontal: spacing.xs },
});
