import { useMutation } from '@tanstack/react-query';

import Banner from '../../../components/Banner';
import ConfirmationSheet from '../../../components/ConfirmationSheet';
import useHubState from '../hooks/useHubState';
import { describeHubError } from '../utils/hubErrorText';

/**
 * Asks before the async `onConfirm`, and stays open to show its failure. `onSuccess` may navigate,
 * because it is not called once the sheet has been closed.
 */
export default function HubConfirmationSheet({
    title,
    message,
    confirmLabel,
    onConfirm,
    onSuccess,
    onClose,
}) {
    const hubUrl = useHubState((state) => state.hubUrl);
    const { mutate, isPending, error } = useMutation({ mutationFn: onConfirm });

    function handleSuccess() {
        onClose();
        onSuccess?.();
    }

    return (
        <ConfirmationSheet
            title={title}
            onClose={onClose}
            message={message}
            confirmLabel={confirmLabel}
            isBusy={isPending}
            onConfirm={() => mutate(undefined, { onSuccess: handleSuccess })}
        >
            {error && <Banner tone="error" message={describeHubError(error, hubUrl)} />}
        </ConfirmationSheet>
    );
}
