import { useState } from 'react';
import { useStore } from 'zustand';

import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCountdown from '../../../hooks/useCountdown';
import { formatDuration } from '../../../utils/formatting';
import usePinStore from '../hooks/usePinStore';
import ForgottenPinSheet from './ForgottenPinSheet';
import PinEntry from './PinEntry';

function getErrorText(isRejected, lockoutSec) {
    if (lockoutSec > 0) return `Too many tries. Wait ${formatDuration(lockoutSec)}.`;
    return isRejected ? 'Wrong PIN. Try again.' : null;
}

export default function PinUnlockScreen() {
    const pinStore = usePinStore();
    const { showPanel } = useAppNavigation();
    const lockoutSec = useCountdown(useStore(pinStore, ({ record }) => record?.lockoutEndsAt ?? 0));
    const [isRejected, setIsRejected] = useState(false);
    const [isRecovering, setIsRecovering] = useState(false);

    async function submitPin(pin) {
        setIsRejected(false);
        const isAccepted = await pinStore.submitPin(pin);
        setIsRejected(!isAccepted);
        return isAccepted;
    }

    return (
        <Screen kind="modal" isWide onBack={showPanel}>
            <PinEntry
                icon={lockoutSec > 0 ? 'clock' : 'lock'}
                title="Enter your PIN"
                message="Settings are locked."
                error={getErrorText(isRejected, lockoutSec)}
                disabled={lockoutSec > 0}
                onSubmit={submitPin}
                action={
                    <Button
                        label="Forgot PIN?"
                        variant="text"
                        onPress={() => setIsRecovering(true)}
                    />
                }
            />
            {isRecovering && <ForgottenPinSheet onClose={() => setIsRecovering(false)} />}
        </Screen>
    );
}
