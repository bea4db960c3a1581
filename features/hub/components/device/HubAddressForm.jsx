import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import FormTextField from '../../../../components/FormTextField';
import { spacing } from '../../../../constants/theme';
import useHub from '../../hooks/useHub';
import useHubForm from '../../hooks/useHubForm';
import { hubUrlSchema } from '../../utils/hubFieldSchemas';
import FormActions from '../FormActions';

const schema = z.object({ hubUrl: hubUrlSchema });

export default function HubAddressForm() {
    const { hubActions } = useHub();
    const form = useHubForm({
        schema,
        defaultValues: { hubUrl: '' },
        fallbackFieldName: 'hubUrl',
        onSubmit: ({ hubUrl }) => hubActions.connectHub(hubUrl),
    });
    return (
        <View style={styles.form}>
            <FormTextField
                control={form.control}
                name="hubUrl"
                label="Hub address"
                kind="address"
                icon="server"
                placeholder="hub.local:8700"
                returnKeyType="go"
                onSubmitEditing={form.submitForm}
            />
            <FormActions form={form} label="Continue" />
        </View>
    );
}

const styles = StyleSheet.create({
    form: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.md },
});
