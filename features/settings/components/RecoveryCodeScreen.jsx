import { getRandomValues } from 'expo-crypto';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import DiscardChangesSheet from '../../../components/DiscardChangesSheet';
import Note from '../../../components/Note';
import Screen from '../../../components/Screen';
import StatusMessage from '../../../components/StatusMessage';
import { spacing } from '../../../constants/theme';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useLayoutMetrics from '../../../hooks/useLayoutMetrics';
import useServices from '../../../hooks/useServices';
import useUnsavedChanges from '../../../hooks/useUnsavedChanges';
import usePinStore from '../hooks/usePinStore';
import { formatRecoveryCode, RECOVERY_CODE_LENGTH } from '../utils/recoveryCode';

function createRecoveryCode() {
    return formatRecoveryCode(getRandomValues(new Uint8Array(RECOVERY_CODE_LENGTH)));
}

/** Stores `pin` with a new code. Every device gets one, since a passcode can be removed later. */
export default function RecoveryCodeScreen({ title, pin }) {
    const { toasts } = useServices();
    const pinStore = usePinStore();
    const { goBack } = useAppNavigation();
    const { isLandscape } = useLayoutMetrics();
    const { discardPrompt, allowLeaving } = useUnsavedChanges(true);
    const [recoveryCode] = useState(createRecoveryCode);
    const [isSaving, setIsSaving] = useState(false);

    async function savePin() {
        setIsSaving(true);
        if (await pinStore.savePin(pin, recoveryCode)) {
            toasts.showToast('PIN saved. You’ll need it next time.');
            allowLeaving();
            goBack();
        } else {
            setIsSaving(false);
        }
    }

    return (
        <Screen
            title={title}
            isWide
            contentStyle={[styles.content, isLandscape && styles.sideBySide]}
        >
            <View style={styles.column}>
                <StatusMessage
                    icon="key"
                    title="Write down your recovery code"
                    message="If you forget the PIN, it gets you back in, even without a device passcode."
                />
            </View>
            <View style={styles.column}>
                <Card variant="selected" style={styles.codeCard}>
                    <AppText variant="heading" selectable isCentered style={styles.code}>
                        {recoveryCode}
                    </AppText>
                    <Note icon="eye-off" text="It won’t be shown again." isCentered />
                </Card>
                <Button label="Save PIN" isBusy={isSaving} onPress={savePin} />
            </View>
            {discardPrompt && <DiscardChangesSheet {...discardPrompt} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { alignItems: 'center', justifyContent: 'center', gap: 0 },
    sideBySide: { flexDirection: 'row', gap: spacing.xxxl },
    column: { flexShrink: 1, width: '100%', maxWidth: 360, gap: spacing.lg },
    codeCard: { gap: spacing.md, paddingHorizontal: spacing.xs, paddingVertical: spacing.xxl },
    code: { letterSpacing: 1.5 },
});
