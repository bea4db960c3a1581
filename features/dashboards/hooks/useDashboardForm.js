import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import useServices from '../../../hooks/useServices';
import { getUrlOrigin } from '../../../utils/httpUrl';
import { createFormSchema, createFormValues, resolveAddress } from '../utils/dashboardForm';
import useBasicLogin from './useBasicLogin';

/** The state of the editor. Its sheets edit the same form, so closing one loses nothing. */
export default function useDashboardForm({ savedDashboard, templateId, initialUrl }) {
    const { toasts } = useServices();
    const { control, formState, handleSubmit, setFocus, setValue, trigger } = useForm({
        mode: 'onTouched',
        // A Home Assistant sign-in can change the saved address while the editor is open.
        values: createFormValues({ savedDashboard, templateId, initialUrl }),
        resetOptions: { keepDirtyValues: true, keepDirty: true },
        resolver: zodResolver(createFormSchema(savedDashboard)),
    });
    const { errors, isDirty, isSubmitting } = formState;
    const values = useWatch({ control });
    const address = resolveAddress(values, savedDashboard);
    const savedLogin = useBasicLogin(savedDashboard);
    const keepsSavedLogin = values.basicLoginRef !== null && !address.hasOriginChanged;
    const [loginSourceOrigin, setLoginSourceOrigin] = useState(null);
    const hasForeignLogin =
        Boolean(loginSourceOrigin && values.username && address.url) &&
        loginSourceOrigin !== getUrlOrigin(address.url);

    function updateValues(changes) {
        for (const [field, value] of Object.entries(changes)) {
            setValue(field, value, { shouldDirty: true, shouldValidate: true });
        }
    }

    function moveLoginFromAddress() {
        if (!address.basicAuth) return;
        updateValues({ address: address.url, basicLoginRef: null, ...address.basicAuth });
        setLoginSourceOrigin(getUrlOrigin(address.url));
        toasts.showToast('The login in that address has moved to Page login.', 'accent');
    }

    function removeLogin() {
        updateValues({ basicLoginRef: null, password: '', username: '' });
        setLoginSourceOrigin(null);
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
        /** The origin that a pasted login came with, if the address has since changed origin. */
        foreignLoginOrigin: hasForeignLogin ? loginSourceOrigin : null,
        updateValues,
        removeLogin,
        moveLoginFromAddress,
        focusField: setFocus,
        validateFields: trigger,
        submitForm(onValid, onInvalid) {
            moveLoginFromAddress();
            return handleSubmit(onValid, onInvalid)();
        },
    };
}
