import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from 'expo-router';
import { useForm } from 'react-hook-form';

import useInactivityExemption from '../../../hooks/useInactivityExemption';
import { describeFormError } from '../utils/hubErrorText';
import useHubState from './useHubState';

/**
 * A form whose `onSubmit(values)` calls the hub. A refusal appears at the field that it is about,
 * else at `fallbackFieldName`, else as `formError`. Typed input keeps the screen open.
 */
export default function useHubForm({
    schema,
    defaultValues,
    onSubmit,
    fallbackFieldName = 'root',
}) {
    const savedHubUrl = useHubState((state) => state.hubUrl);
    const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm({
        resolver: zodResolver(schema),
        defaultValues,
    });
    const { errors, isDirty, isSubmitting } = formState;
    // A hidden tab stays mounted, and must not keep the other tabs open.
    useInactivityExemption(useIsFocused() && isDirty);

    async function submitValues(values) {
        try {
            await onSubmit(values);
        } catch (error) {
            const { fieldName, message } = describeFormError(error, values.hubUrl ?? savedHubUrl);
            setError(fieldName in values ? fieldName : fallbackFieldName, { message });
        }
    }

    return {
        control,
        getValues,
        setFocus,
        isSubmitting,
        formError: errors.root?.message,
        submitForm() {
            // The keyboard's return key still works while the button is busy.
            if (!isSubmitting) handleSubmit(submitValues)();
        },
    };
}
