import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import useServices from '../../../hooks/useServices';
import { createFormSchema, createFormValues, resolveAddress } from '../utils/dashboardForm';
import useBasicLogin from './useBasicLogin';

/** The state of the editor. Its sheets edit the same form, so closing one loses nothing. */
export default function useDashboardForm({ savedDashboard, templateId }) {
    const { toasts } = useServices();
    const { control, formState, handleSubmit, setFocus, setValue, trigger } = useForm({
        mode: 'onTouched',
        defaultValues: createFormValues({ savedDashboard, templateId }),
        resolver: zodResolver(createFormSchema(savedDashboard)),
    });
    const { errors, isDirty, isSubmitting } = formState;
    const values = useWatch({ control });
    const address = resolveAddress(values, savedDashboard);
    const savedLogin = useBasicLogin(savedDashboard);
    const keepsSavedLogin = values.basicLoginRef !== null && !address.hasOriginChanged;

    function updateValues(changes) {
        for (const [field, value] of Object.entries(changes)) {
            setValue(field, value, { shouldDirty: true, shouldValidate: true });
        }
    }

    function moveLoginFromAddress() {
        if (!address.basicAuth) return;
        updateValues({ address: address.url, basicLoginRef: null, ...address.basicAuth });
        toasts.showToast('The login in that address has moved to Page login.', 'accent');
    }

    return {
        control,
        values,
        errors,
        isDirty,
        isSubmitting,
        address,
        savedDashboard,
        savedUsername: keepsSavedLogin ? savedLogin?.username : undefined,
        isSavedLoginMissing: keepsSavedLogin && savedLogin === null,
        updateValues,
        moveLoginFromAddress,
        focusField: setFocus,
        validateFields: trigger,
        submitForm(onValid, onInvalid) {
            moveLoginFromAddress();
            return handleSubmit(onValid, onInvalid)();
        },
    };
}
