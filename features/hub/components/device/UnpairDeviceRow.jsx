import { useState } from 'react';

import Row from '../../../../components/Row';
import useServices from '../../../../hooks/useServices';
import useHub from '../../hooks/useHub';
import HubConfirmationSheet from '../HubConfirmationSheet';

const HUB_NOT_NOTIFIED_MESSAGE =
    'Unpaired here, but the hub didn’t answer. Remove this panel from its list later.';

export default function UnpairDeviceRow({ name }) {
    const { toasts } = useServices();
    const { hubActions } = useHub();
    const [isConfirming, setIsConfirming] = useState(false);

    async function unpairDevice() {
        const isHubNotified = await hubActions.unpairDevice();
        if (isHubNotified) toasts.showToast('This panel is unpaired.');
        else toasts.showToast(HUB_NOT_NOTIFIED_MESSAGE, 'warning');
    }

    return (
        <>
            <Row
                icon="minus-circle"
                tone="error"
                title="Unpair this panel"
                subtitle={`Paired as “${name}”`}
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
                <HubConfirmationSheet
                    title="Unpair this panel?"
                    message="It stops reporting to the hub and taking its commands. Its dashboards stay here, and its backups stay on the hub."
                    confirmLabel="Unpair"
                    onConfirm={unpairDevice}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}
