import { useState } from 'react';

import Row from '../../../../components/Row';
import useAppNavigation from '../../../../hooks/useAppNavigation';
import useServices from '../../../../hooks/useServices';
import useOwnerApi from '../../hooks/useOwnerApi';
import HubConfirmationSheet from '../HubConfirmationSheet';

export default function DeleteBackupRow({ backupId }) {
    const { toasts } = useServices();
    const { goBack } = useAppNavigation();
    const ownerApi = useOwnerApi();
    const [isConfirming, setIsConfirming] = useState(false);

    async function deleteBackup() {
        await ownerApi.deleteBackup(backupId);
        toasts.showToast('Backup deleted.');
    }

    return (
        <>
            <Row
                icon="trash-2"
                tone="error"
                title="Delete this backup"
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
                <HubConfirmationSheet
                    title="Delete this backup?"
                    message="It’s removed from the hub for good. A copy in your storage bucket, if you set one up, stays there."
                    confirmLabel="Delete"
                    onConfirm={deleteBackup}
                    onSuccess={goBack}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}
