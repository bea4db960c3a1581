import { z } from 'zod';

import Banner from '../../../../components/Banner';
import ConfirmationSheet from '../../../../components/ConfirmationSheet';
import FormTextField from '../../../../components/FormTextField';
import useServices from '../../../../hooks/useServices';
import useHubForm from '../../hooks/useHubForm';
import useOwnerApi from '../../hooks/useOwnerApi';
import { currentPasswordSchema } from '../../utils/hubFieldSchemas';

const schema = z.object({ currentPassword: currentPasswordSchema });

export default function DeleteAccountSheet({ onDeleted, onClose }) {
    const { toasts } = useServices();
    const ownerApi = useOwnerApi();
    const form = useHubForm({
        schema,
        defaultValues: { currentPassword: '' },
        async onSubmit(fields) {
            await ownerApi.deleteAccount(fields);
            toasts.showToast('Account deleted.');
            onClose();
            onDeleted();
        },
    });
    return (
        <ConfirmationSheet
            title="Delete your account?"
            onClose={onClose}
            message="Every panel is unpaired, and the hub deletes your backups, activity and API tokens for good. The panels keep their dashboards."
            confirmLabel="Delete for good"
            isBusy={form.isSubmitting}
            onConfirm={form.submitForm}
        >
            <FormTextField
                control={form.control}
                name="currentPassword"
                label="Current password"
                kind="password"
                icon="lock"
            />
            {form.formError ? <Banner tone="error" message={form.formError} /> : null}
        </ConfirmationSheet>
    );
}
