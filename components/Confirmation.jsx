import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';

/** The content of a Sheet that asks before an action. */
export default function Confirmation({
    message,
    confirmLabel,
    confirmVariant = 'destructive',
    cancelLabel = 'Cancel',
    isBusy,
    onConfirm,
    onCancel,
    children,
}) {
    return (
        <>
            <AppText variant="paragraph">{message}</AppText>
            {children}
            <View style={styles.actions}>
                <Button
                    label={confirmLabel}
                    variant={confirmVariant}
                    isBusy={isBusy}
                    onPress={onConfirm}
                />
                <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    actions: { gap: spacing.sm, marginTop: spacing.xs },
});
