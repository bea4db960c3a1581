import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';

import Button from '../../../../components/Button';
import FormTextField from '../../../../components/FormTextField';
import useAppNavigation from '../../../../hooks/useAppNavigation';
import useInactivityExemption from '../../../../hooks/useInactivityExemption';
import useServices from '../../../../hooks/useServices';
import useHub from '../../hooks/useHub';
import useHubForm from '../../hooks/useHubForm';
import { codeSchema, emailSchema, newPasswordSchema } from '../../utils/hubFieldSchemas';
import CodeField from '../CodeField';
import FormActions from '../FormActions';
import StepScreen from '../StepScreen';
import NewPasswordField from './NewPasswordField';

const codeRequestSchema = z.object({ email: emailSchema });
const resetSchema = z.object({ code: codeSchema, newPassword: newPasswordSchema });

function CodeRequestStep({ email, onCodeRequested }) {
    const { hubActions } = useHub();
    const form = useHubForm({
        schema: codeRequestSchema,
        defaultValues: { email },
        async onSubmit(fields) {
            await hubActions.requestResetCode(fields);
            onCodeRequested(fields.email);
        },
    });
    return (
        <StepScreen
            title="Reset password"
            icon="key"
            headline="Get a code by email"
            introduction="The hub sends you a code that lets you choose a new password."
        >
            <FormTextField
                control={form.control}
                name="email"
                label="Account email"
                kind="email"
                icon="mail"
                returnKeyType="send"
                onSubmitEditing={form.submitForm}
            />
            <FormActions form={form} label="Send code" />
        </StepScreen>
    );
}

function NewPasswordStep({ email, onBack }) {
    const { toasts } = useServices();
    const { goBack } = useAppNavigation();
    const { hubActions } = useHub();
    const form = useHubForm({
        schema: resetSchema,
        defaultValues: { code: '', newPassword: '' },
        async onSubmit(fields) {
            await hubActions.resetPassword({ email, ...fields });
            toasts.showToast('Password changed.');
            goBack();
        },
    });
    // The mail can take longer than the inactivity timeout to arrive.
    useInactivityExemption();

    return (
        <StepScreen
            title="Reset password"
            icon="mail"
            headline="Check your email"
            introduction={`If ${email} has an account on this hub, a code is on its way. It works for 30 minutes.`}
            onBack={onBack}
        >
            <CodeField
                control={form.control}
                label="Reset code"
                onSubmitEditing={() => form.setFocus('newPassword')}
            />
            <NewPasswordField form={form} />
            <FormActions form={form} label="Set password" />
            <Button label="Get another code" variant="text" isCompact onPress={onBack} />
        </StepScreen>
    );
}

export default function PasswordResetScreen() {
    const params = useLocalSearchParams();
    const [email, setEmail] = useState(emailSchema.safeParse(params.email).data ?? '');
    const [isCodeRequested, setIsCodeRequested] = useState(false);

    function handleCodeRequested(requestedEmail) {
        setEmail(requestedEmail);
        setIsCodeRequested(true);
    }

    return isCodeRequested ? (
        <NewPasswordStep email={email} onBack={() => setIsCodeRequested(false)} />
    ) : (
        <CodeRequestStep email={email} onCodeRequested={handleCodeRequested} />
    );
}
