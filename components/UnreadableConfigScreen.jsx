import { useState } from 'react';

import useServices from '../hooks/useServices';
import useTimeout from '../hooks/useTimeout';
import Button from './Button';
import ConfirmationSheet from './ConfirmationSheet';
import Screen from './Screen';
import StatusMessage from './StatusMessage';

const RETRY_DELAY_MS = 10_000;

const EXPLANATIONS = {
    unreadable: {
        icon: 'hard-drive',
        title: 'Your saved setup can’t be read',
        message: 'Nothing has been changed or deleted. Try again, or start over with a new setup.',
    },
    newerVersion: {
        icon: 'download',
        title: 'Your setup needs a newer Duskpanel',
        message: 'It was saved by a later version. Update the app and everything will be there.',
    },
};

export default function UnreadableConfigScreen({ status }) {
    const { configStore } = useServices();
    const [isConfirming, setIsConfirming] = useState(false);
    const closeSheet = () => setIsConfirming(false);

    // A read failure can be temporary, and the device may be unattended.
    const [retryCount, setRetryCount] = useState(0);
    useTimeout(
        () => configStore.loadConfig().then(() => setRetryCount(retryCount + 1)),
        status === 'unreadable' && !isConfirming ? RETRY_DELAY_MS : null,
        retryCount,
    );

    function resetConfig() {
        closeSheet();
        configStore.resetConfig();
    }

    return (
        <Screen kind="bare">
            <StatusMessage tone="warning" {...EXPLANATIONS[status]}>
                {status === 'unreadable' && (
                    <Button label="Try again" icon="rotate-cw" onPress={configStore.loadConfig} />
                )}
                <Button
                    label="Start over"
                    variant="secondary"
                    onPress={() => setIsConfirming(true)}
                />
            </StatusMessage>
            {isConfirming && (
                <ConfirmationSheet
                    title="Start over?"
                    onClose={closeSheet}
                    message="You’ll set up your dashboards again. A copy of the old data stays on this device."
                    confirmLabel="Start with a new setup"
                    onConfirm={resetConfig}
                />
            )}
        </Screen>
    );
}
