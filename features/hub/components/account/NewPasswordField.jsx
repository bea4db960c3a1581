import FormTextField from '../../../../components/FormTextField';
import { MIN_PASSWORD_LENGTH } from '../../utils/hubFieldSchemas';

/** The `newPassword` field, which comes last in its `useHubForm`. */
export default function NewPasswordField({ form }) {
    return (
        <FormTextField
            control={form.control}
            name="newPassword"
            label="New password"
            kind="password"
            icon="lock"
            autoComplete="new-password"
            hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
            returnKeyType="go"
            onSubmitEditing={form.submitForm}
        />
    );
}
