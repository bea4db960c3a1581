import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';

import Button from '../../../components/Button';
import useTimeout from '../../../hooks/useTimeout';

const FEEDBACK_MS = 3000;
const FEEDBACK_BY_STATUS = {
    success: { label: 'Copied', icon: 'check' },
    error: { label: 'Couldn’t copy', icon: 'alert-circle' },
};

/** Copies `text` and reports the outcome in its own label, because a Sheet would hide a toast. */
export default function CopyButton({ text, ...buttonProps }) {
    const { mutate, reset, status } = useMutation({ mutationFn: () => setStringAsync(text) });
    const feedback = FEEDBACK_BY_STATUS[status];
    useTimeout(reset, feedback ? FEEDBACK_MS : null);
    return <Button icon="copy" {...buttonProps} {...feedback} onPress={mutate} />;
}
