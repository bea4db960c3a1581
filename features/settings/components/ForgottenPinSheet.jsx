import { useEffect, useState } from 'react';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Note from '../../../components/Note';
import Sheet from '../../../components/Sheet';
import useServices from '../../../hooks/useServices';
import usePinStore from '../hooks/usePinStore';
import RecoveryCodeForm from './RecoveryCodeForm';

/** Removes the PIN for someone who knows the device passcode or the recovery code. */
export default function ForgottenPinSheet({ onClose }) {
    const { deviceAuthentication, toasts } = useServices();
    const pinStore = usePinStore();
    const [canUsePasscode, setCanUsePasscode] = useState(null);
    const [isPasscodeRejected, setIsPasscodeRejected] = useState(false);

    useEffect(() => {
        pinStore.getIsPasscodeTrusted().then(setCanUsePasscode);
    }, [pinStore]);

    async function removePin() {
        onClose();
        if (await pinStore.removePin()) toasts.showToast('PIN removed. Set a new one in Settings.');
    }

    async function authenticateOwner() {
        const isOwner = await deviceAuthentication
            .authenticateOwner('Remove the Duskpanel PIN')
            .catch(() => false);
        setIsPasscodeRejected(!isOwner);
        if (isOwner) await removePin();
    }

    if (canUsePasscode === null) return null;
    return (
        <Sheet title="Forgot your PIN?" onClose={onClose}>
            <AppText variant="paragraph">
                {canUsePasscode
                    ? 'Remove it with this device’s passcode or your recovery code. Your setup is kept.'
                    : 'Remove it with the recovery code you saved when you set it. Your setup is kept.'}
            </AppText>
            {canUsePasscode && (
                <Button label="Use device passcode" icon="unlock" onPress={authenticateOwner} />
            )}
            {isPasscodeRejected && (
                <Note
                    isError
                    text="The passcode wasn’t confirmed. Try again, or use your recovery code."
                />
            )}
            <RecoveryCodeForm
                buttonVariant={canUsePasscode ? 'secondary' : 'primary'}
                onVerified={removePin}
            />
        </Sheet>
    );
}
