import { getRandomValues } from 'expo-crypto';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import DiscardChangesSheet from '../../../components/DiscardChangesSheet';
import Note from '../../../components/Note';
import Screen from '../../../components/Screen';
import StatusMessage from '../../../components/StatusMessage';
import { spacing } from '../../../constants/theme';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useServices from '../../../hooks/useServices';
import useUnsavedChanges from '../../../hooks/useUnsavedChanges';
import usePinStore from '../hooks/usePinStore';
import { formatRecoveryCode, RECOVERY_CODE_LENGTH } from '../utils/recoveryCode';

function createRecoveryCode() {
    return formatRecoveryCode(getRandomValues(new Uint8Array(RECOVERY_CODE_LENGTH)));
}

/** Stores `pin` with a new code. A device with a passcode gets one too, as it can be removed later. */
export default function RecoveryCodeScreen({ title, pin }) {
    const { toasts } = useServices();
    const pinStore = usePinStore();
    const { goBack } = useAppNavigation();
    const { discardPrompt, allowLeaving } = useUnsavedChanges(true);
    const [recoveryCode] = useState(createRecoveryCode);
    const [isSaving, setIsSaving] = useState(false);

    async function savePin() {
        setIsSaving(true);
        if (await pinStore.savePin(pin, recoveryCode)) {
            toasts.showToast('PIN saved. Settings will ask for it next time.');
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
            footer={<Button label="Save PIN" isBusy={isSaving} onPress={savePin} />}
        >
            <StatusMessage
                icon="key"
                title="Write down your recovery code"
                message="If you forget the PIN, this code gets you back in, even when the device has no passcode."
            >
                <Card variant="selected" style={styles.codeCard}>
                    <AppText variant="heading" selectable isCentered style={styles.code}>
                        {recoveryCode}
                    </AppText>
                </Card>
                <Note icon="eye-off" text="It won’t be shown again." isCentered />
            </StatusMessage>
            {discardPrompt && <DiscardChangesSheet {...discardPrompt} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    codeCard: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xxl },
    code: { letterSpacing: 2 },
});
