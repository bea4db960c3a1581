import { useMutation } from '@tanstack/react-query';

import useServices from '../../../hooks/useServices';
import { describeHubError } from '../utils/hubErrorText';
import useHubState from './useHubState';

/** `useMutation`, with a toast for a failure. */
export default function useHubMutation(options) {
    const { toasts } = useServices();
    const hubUrl = useHubState((state) => state.hubUrl);
    return useMutation({
        ...options,
        onError: (error) => toasts.showToast(describeHubError(error, hubUrl), 'error'),
    });
}
