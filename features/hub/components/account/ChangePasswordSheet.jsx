import { z } from 'zod';

import FormTextField from '../../../../components/FormTextField';
import Sheet from '../../../../components/Sheet';
import useServices from '../../../../hooks/useServices';
import useHubForm from '../../hooks/useHubForm';
import useOwnerApi from '../../hooks/useOwnerApi';
import { currentPasswordSchema, newPasswordSchema } from '../../utils/hubFieldSchemas';
import FormActions from '../FormActions';
import NewPasswordField from './NewPasswordField';

const schema = z.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema });

export default function ChangePasswordSheet({ onClose }) {
    const { toasts } = useServices();
    const ownerApi = useOwnerApi();
    const form = useHubForm({
        schema,
        defaultValues: { currentPassword: '', newPassword: '' },
        async onSubmit(fields) {
            await ownerApi.changePassword(fields);
            toasts.showToast('Password changed. You’re signed out on your other devices.');
            onClose();
        },
    });
    return (
        <Sheet title="Change password" onClose={onClose}>
            <FormTextField
                control={form.control}
                name="currentPassword"
                label="Current password"
                kind="password"
                icon="unlock"
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('newPassword')}
            />
            <NewPasswordField form={form} />
            <FormActions form={form} label="Save password" />
        </Sheet>
    );
}
