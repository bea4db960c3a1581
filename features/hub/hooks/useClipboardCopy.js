import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';

import useTimeout from '../../../hooks/useTimeout';

const FEEDBACK_MS = 3000;
const FEEDBACK_BY_STATUS = {
    success: { label: 'Copied', icon: 'check' },
    error: { label: 'Couldn’t copy', icon: 'alert-circle' },
};

/**
 * Returns `{ label, icon, onPress }` for a control that copies `text`. The control itself shows the
 * outcome, because a Sheet would hide a toast.
 */
export default function useClipboardCopy(text, label) {
    const { mutate, reset, status } = useMutation({ mutationFn: () => setStringAsync(text) });
    const feedback = FEEDBACK_BY_STATUS[status];
    useTimeout(reset, feedback ? FEEDBACK_MS : null);
    return { label, icon: 'copy', ...feedback, onPress: mutate };
}
