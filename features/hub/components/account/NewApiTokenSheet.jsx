import { useState } from 'react';
import { z } from 'zod';

import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import FormTextField from '../../../../components/FormTextField';
import Sheet from '../../../../components/Sheet';
import useInactivityExemption from '../../../../hooks/useInactivityExemption';
import useClipboardCopy from '../../hooks/useClipboardCopy';
import useHubForm from '../../hooks/useHubForm';
import useOwnerApi from '../../hooks/useOwnerApi';
import { nameSchema } from '../../utils/hubFieldSchemas';
import FormActions from '../FormActions';

const schema = z.object({ name: nameSchema });

function TokenNameForm({ onCreated }) {
    const ownerApi = useOwnerApi();
    const form = useHubForm({
        schema,
        defaultValues: { name: '' },
        onSubmit: (fields) => ownerApi.createApiToken(fields).then(onCreated),
    });
    return (
        <>
            <FormTextField
                control={form.control}
                name="name"
                label="Token name"
                placeholder="Home Assistant"
                hint="Name it after what will use it."
                returnKeyType="go"
                onSubmitEditing={form.submitForm}
            />
            <FormActions form={form} label="Create token" />
        </>
    );
}

function CreatedToken({ token, onClose }) {
    const copyControl = useClipboardCopy(token, 'Copy token');
    useInactivityExemption();
    return (
        <>
            <AppText variant="paragraph">
                This is the only time you’ll see it. Have your automation send it as a bearer token.
            </AppText>
            <Card variant="selected">
                <AppText selectable>{token}</AppText>
            </Card>
            <Button {...copyControl} />
            <Button label="Done" variant="secondary" onPress={onClose} />
        </>
    );
}

export default function NewApiTokenSheet({ onCreated, onClose }) {
    const [token, setToken] = useState(null);

    function handleCreated(response) {
        setToken(response.token);
        onCreated();
    }

    return (
        <Sheet title={token ? 'Copy your token' : 'New API token'} onClose={onClose}>
            {token ? (
                <CreatedToken token={token} onClose={onClose} />
            ) : (
                <TokenNameForm onCreated={handleCreated} />
            )}
        </Sheet>
    );
}
