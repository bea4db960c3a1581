import { z } from 'zod';

import FormTextField from '../../../../components/FormTextField';
import Sheet from '../../../../components/Sheet';
import useHubForm from '../../hooks/useHubForm';
import usePanelActions from '../../hooks/usePanelActions';
import { nameSchema } from '../../utils/hubFieldSchemas';
import FormActions from '../FormActions';

const schema = z.object({ name: nameSchema });

export default function RenamePanelSheet({ panel, onClose }) {
    const { updatePanel } = usePanelActions(panel.id);
    const form = useHubForm({
        schema,
        defaultValues: { name: panel.name },
        onSubmit: (fields) => updatePanel(fields).then(onClose),
    });
    return (
        <Sheet title="Rename panel" onClose={onClose}>
            <FormTextField
                control={form.control}
                name="name"
                label="Panel name"
                returnKeyType="done"
                onSubmitEditing={form.submitForm}
            />
            <FormActions form={form} label="Save" />
        </Sheet>
    );
}
