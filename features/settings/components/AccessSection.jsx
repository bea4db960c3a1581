import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import ConfirmationSheet from '../../../components/ConfirmationSheet';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import SwitchRow from '../../../components/SwitchRow';
import useServices from '../../../hooks/useServices';
import usePinStore from '../hooks/usePinStore';

export default function AccessSection() {
    const router = useRouter();
    const { toasts } = useServices();
    const pinStore = usePinStore();
    const hasPin = useStore(pinStore, ({ record }) => record !== null);
    const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
    const openPinSetup = () => router.navigate('/pin');
    const closeSheet = () => setIsConfirmingRemoval(false);

    async function removePin() {
        closeSheet();
        if (await pinStore.removePin()) toasts.showToast('PIN removed.');
    }

    return (
        <Section label="Access">
            <RowGroup>
                <SwitchRow
                    icon="lock"
                    title="Settings PIN"
                    subtitle={hasPin ? 'Needed to open Settings' : 'Keeps guests out of Settings'}
                    isOn={hasPin}
                    onChange={(isOn) => (isOn ? openPinSetup() : setIsConfirmingRemoval(true))}
                />
                {hasPin && (
                    <Row
                        icon="key"
                        title="Change PIN"
                        subtitle="Also replaces the recovery code"
                        onPress={openPinSetup}
                    />
                )}
            </RowGroup>
            {isConfirmingRemoval && (
                <ConfirmationSheet
                    title="Remove the PIN?"
                    onClose={closeSheet}
                    message="Anyone who knows the gesture will be able to open Settings and change this panel."
                    confirmLabel="Remove PIN"
                    onConfirm={removePin}
                />
            )}
        </Section>
    );
}
