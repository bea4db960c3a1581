import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import StatusMessage from '../../../components/StatusMessage';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useServices from '../../../hooks/useServices';
import { PinStoreContext } from '../hooks/usePinStore';
import { createPinStore } from '../services/pinStore';
import PinUnlockScreen from './PinUnlockScreen';

function UnreadableKeychainScreen({ onRetry }) {
    const { showPanel } = useAppNavigation();
    return (
        <Screen kind="modal" onBack={showPanel}>
            <StatusMessage
                icon="lock"
                tone="warning"
                title="Can’t check for a PIN"
                message="This device’s keychain didn’t answer, so Settings stays locked. If trying again doesn’t help, restart the device."
            >
                <Button label="Try again" icon="rotate-cw" onPress={onRetry} />
            </StatusMessage>
        </Screen>
    );
}

/** Mounts `children` only once the PIN is entered, or the keychain has confirmed there is none. */
export default function PinGuard({ children }) {
    const services = useServices();
    const [pinStore] = useState(() => createPinStore(services));
    const status = useStore(pinStore, (state) => state.status);

    useEffect(() => {
        pinStore.loadPin();
    }, [pinStore]);

    return (
        <PinStoreContext value={pinStore}>
            {status === 'loading' && <Screen kind="bare" />}
            {status === 'unreadable' && <UnreadableKeychainScreen onRetry={pinStore.loadPin} />}
            {status === 'locked' && <PinUnlockScreen />}
            {status === 'unlocked' && children}
        </PinStoreContext>
    );
}
