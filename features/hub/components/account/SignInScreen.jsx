import { useRouter } from 'expo-router';
import { z } from 'zod';

import Button from '../../../../components/Button';
import FormTextField from '../../../../components/FormTextField';
import Note from '../../../../components/Note';
import useHub from '../../hooks/useHub';
import useHubForm from '../../hooks/useHubForm';
import useHubState from '../../hooks/useHubState';
import { currentPasswordSchema, emailSchema } from '../../utils/hubFieldSchemas';
import FormActions from '../FormActions';
import StepScreen from '../StepScreen';

const schema = z.object({ email: emailSchema, password: currentPasswordSchema });

const SIGNED_OUT_TEXTS = {
    headline: 'Welcome to your hub',
    introduction: 'Sign in to see your panels, control them and restore their backups.',
};
const SESSION_ENDED_TEXTS = {
    headline: 'Your session has ended',
    introduction: 'It expired, or your password was changed. Sign in again to carry on.',
};

export default function SignInScreen() {
    const router = useRouter();
    const { hubActions } = useHub();
    const endedSession = useHubState((state) => state.session);
    const form = useHubForm({
        schema,
        defaultValues: { email: endedSession?.email ?? '', password: '' },
        onSubmit: hubActions.signIn,
    });

    function openPasswordReset() {
        router.push({
            pathname: '/hub-password-reset',
            params: { email: form.getValues('email') },
        });
    }

    return (
        <StepScreen
            title="Sign in"
            icon="user"
            {...(endedSession ? SESSION_ENDED_TEXTS : SIGNED_OUT_TEXTS)}
        >
            <FormTextField
                control={form.control}
                name="email"
                label="Email"
                kind="email"
                icon="mail"
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('password')}
            />
            <FormTextField
                control={form.control}
                name="password"
                label="Password"
                kind="password"
                icon="lock"
                returnKeyType="go"
                onSubmitEditing={form.submitForm}
            />
            <FormActions form={form} label="Sign in" />
            <Button
                label="Forgot your password?"
                variant="text"
                isCompact
                onPress={openPasswordReset}
            />
            <Note
                isCentered
                icon="terminal"
                text="No account? Run “flask create-user” on the hub."
            />
        </StepScreen>
    );
}
