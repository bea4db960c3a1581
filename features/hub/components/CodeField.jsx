import { StyleSheet } from 'react-native';

import FormTextField from '../../../components/FormTextField';
import { fonts } from '../../../constants/theme';

/** The `code` field of a form, for a pairing or reset code. */
export default function CodeField(fieldProps) {
    return (
        <FormTextField
            name="code"
            kind="literal"
            icon="hash"
            placeholder="XXXX-XXXX"
            autoCapitalize="characters"
            autoComplete="one-time-code"
            returnKeyType="next"
            submitBehavior="submit"
            inputStyle={styles.input}
            {...fieldProps}
        />
    );
}

const styles = StyleSheet.create({
    input: { fontFamily: fonts.semibold, letterSpacing: 2 },
});
