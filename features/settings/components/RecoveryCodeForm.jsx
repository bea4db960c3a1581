import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import Button from '../../../components/Button';
import FormTextField from '../../../components/FormTextField';
import usePinStore from '../hooks/usePinStore';
import { normalizeRecoveryCode, RECOVERY_CODE_LENGTH } from '../utils/recoveryCode';

const formSchema = z.object({
    code: z
        .string()
        .refine(
            (code) => normalizeRecoveryCode(code).length === RECOVERY_CODE_LENGTH,
            `A recovery code has ${RECOVERY_CODE_LENGTH} letters and digits.`,
        ),
});

export default function RecoveryCodeForm({ buttonVariant, onVerified }) {
    const pinStore = usePinStore();
    const { control, formState, handleSubmit, setError } = useForm({
        resolver: zodResolver(formSchema),
        defaultValues: { code: '' },
    });

    const submitCode = handleSubmit(async ({ code }) => {
        if (await pinStore.verifyRecoveryCode(code)) await onVerified();
        else setError('code', { message: 'That isn’t the recovery code for this PIN.' });
    });

    return (
        <>
            <FormTextField
                control={control}
                name="code"
                label="Recovery code"
                kind="literal"
                icon="key"
                placeholder="XXXX-XXXX-XXXX"
                autoCapitalize="characters"
                returnKeyType="done"
                onSubmitEditing={submitCode}
            />
            <Button
                label="Use recovery code"
                variant={buttonVariant}
                isBusy={formState.isSubmitting}
                onPress={submitCode}
            />
        </>
    );
}
