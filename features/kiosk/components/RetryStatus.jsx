import { useState } from 'react';

import AppText from '../../../components/AppText';
import useCountdown from '../../../hooks/useCountdown';
import { formatDuration } from '../../../utils/formatting';
import useKioskState from '../hooks/useKioskState';

const TEXTS_BY_PHASE = {
    loading: 'Trying now…',
    reloading: 'Trying now…',
    loaded: 'Waiting for the network',
    failed: 'Trying again automatically',
};

function RetryCountdown({ retryAt }) {
    return `Trying again in ${formatDuration(useCountdown(retryAt))}`;
}

/** Mounts when the retry timer starts. The countdown ticks only while someone can read it. */
export default function RetryStatus({ phase, retryDelayMs, isVisible }) {
    const [retryAt] = useState(() => Date.now() + retryDelayMs);
    const isReadable = useKioskState(
        ({ isShowing, display }) => isVisible && isShowing && display.phase !== 'dimmed',
    );
    return (
        <AppText variant="secondary">
            {phase === 'failed' && isReadable ? (
                <RetryCountdown retryAt={retryAt} />
            ) : (
                TEXTS_BY_PHASE[phase]
            )}
        </AppText>
    );
}
