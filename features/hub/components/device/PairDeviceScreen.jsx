import { useController } from 'react-hook-form';
import { z } from 'zod';

import FormTextField from '../../../../components/FormTextField';
import RowGroup from '../../../../components/RowGroup';
import useServices from '../../../../hooks/useServices';
import useHub from '../../hooks/useHub';
import useHubForm from '../../hooks/useHubForm';
import useHubState from '../../hooks/useHubState';
import { codeSchema, nameSchema } from '../../utils/hubFieldSchemas';
import CodeField from '../CodeField';
import FormActions from '../FormActions';
import ReturnToHub from '../ReturnToHub';
import StepScreen from '../StepScreen';
import BackupSwitchRow from './BackupSwitchRow';

const signedInSchema = z.object({ name: nameSchema, isBackupEnabled: z.boolean() });
const signedOutSchema = signedInSchema.extend({ code: codeSchema });

const SIGNED_IN_TEXTS = {
    headline: 'Name this panel',
    introduction:
        'Pairing signs you out on this device, so that your account doesn’t stay open on a wall.',
};
const SIGNED_OUT_TEXTS = {
    headline: 'Enter a pairing code',
    introduction: 'Open Duskpanel on your phone, sign in on the Hub tab and tap “Pair a panel”.',
};

export default function PairDeviceScreen() {
    const { toasts } = useServices();
    const { hubActions } = useHub();
    const isSignedIn = useHubState((state) => Boolean(state.session?.token));
    const pairing = useHubState((state) => state.pairing);
    const form = useHubForm({
        schema: isSignedIn ? signedInSchema : signedOutSchema,
        defaultValues: {
            code: '',
            name: pairing?.name ?? '',
            isBackupEnabled: pairing?.isBackupEnabled ?? true,
        },
        async onSubmit(fields) {
            await hubActions.pairDevice(fields);
            toasts.showToast(`Paired as “${fields.name}”.`);
        },
    });
    const { field: backupField } = useController({
        control: form.control,
        name: 'isBackupEnabled',
    });

    if (pairing?.token) return <ReturnToHub />;
    return (
        <StepScreen
            title="Pair this panel"
            icon="link"
            {...(isSignedIn ? SIGNED_IN_TEXTS : SIGNED_OUT_TEXTS)}
        >
            {!isSignedIn && (
                <CodeField
                    control={form.control}
                    label="Pairing code"
                    onSubmitEditing={() => form.setFocus('name')}
                />
            )}
            <FormTextField
                control={form.control}
                name="name"
                label="Panel name"
                icon="tablet"
                placeholder="Kitchen wall"
                returnKeyType="done"
            />
            <RowGroup>
                <BackupSwitchRow
                    subtitle="After each change to its setup"
                    isOn={backupField.value}
                    onChange={backupField.onChange}
                />
            </RowGroup>
            <FormActions form={form} label="Pair" />
        </StepScreen>
    );
}
