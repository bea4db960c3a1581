import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import FormTextField from '../../../components/FormTextField';
import StatusMessage from '../../../components/StatusMessage';
import useInactivityExemption from '../../../hooks/useInactivityExemption';
import { dashboardSchema } from '../../../utils/configSchema';
import { getUrlHost } from '../../../utils/httpUrl';
import useDashboardOptions from '../hooks/useDashboardOptions';
import { DEFAULT_DASHBOARD } from '../utils/dashboardOptions';
import { describeHomeServerError } from '../utils/errorText';
import ConnectLayout from './ConnectLayout';
import DashboardOptionList from './DashboardOptionList';

const formSchema = dashboardSchema.pick({ name: true });

/** The second step: choose one of the server's dashboards or views, name it and save. */
export default function DashboardPickerScreen({ serverUrl, onSave, onBack }) {
    const { data: options, error, isFetching, refetch } = useDashboardOptions(serverUrl);
    const [selection, setSelection] = useState(DEFAULT_DASHBOARD);
    const { control, formState, getValues, handleSubmit, setValue } = useForm({
        resolver: zodResolver(formSchema),
        defaultValues: { name: DEFAULT_DASHBOARD.name },
    });
    const { isSubmitting } = formState;
    useInactivityExemption();

    function selectOption(option) {
        const isNameEdited = ![selection.name, ''].includes(getValues('name'));
        if (!isNameEdited) setValue('name', option.name, { shouldValidate: true });
        setSelection(option);
    }

    const submitForm = handleSubmit(({ name }) => onSave({ name, path: selection.path }));

    return (
        <ConnectLayout
            subtitle={`Signed in to ${getUrlHost(serverUrl)}`}
            headline="Pick a dashboard"
            description="It fills the screen, with the sidebar hidden."
            hasLongContent
            onBack={onBack}
            actions={
                !isFetching && (
                    <Button label="Add dashboard" isBusy={isSubmitting} onPress={submitForm} />
                )
            }
        >
            {isFetching ? (
                <StatusMessage isLoading title="Loading your dashboards…" />
            ) : (
                <>
                    {error?.needsSignIn && (
                        <Banner
                            tone="error"
                            message={describeHomeServerError(error)}
                            actionLabel="Go back"
                            onAction={onBack}
                        />
                    )}
                    {error && !error.needsSignIn && (
                        <Banner
                            message="Couldn’t list your other dashboards. If Home Assistant is behind a reverse proxy, allow WebSockets there."
                            actionLabel="Try again"
                            onAction={refetch}
                        />
                    )}
                    <DashboardOptionList
                        options={options ?? [DEFAULT_DASHBOARD]}
                        selection={selection}
                        onSelect={selectOption}
                    />
                    <FormTextField
                        control={control}
                        name="name"
                        label="Name"
                        returnKeyType="done"
                        onSubmitEditing={submitForm}
                    />
                </>
            )}
        </ConnectLayout>
    );
}
