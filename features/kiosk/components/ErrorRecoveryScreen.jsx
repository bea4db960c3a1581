import { useRouter } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import StatusMessage from '../../../components/StatusMessage';
import useCountdown from '../../../hooks/useCountdown';
import useServices from '../../../hooks/useServices';
import useTimeout from '../../../hooks/useTimeout';
import useKeepAwake from '../hooks/useKeepAwake';

const RECOVERY_DELAY_MS = 10_000;

/**
 * The root error boundary. It returns to the Kiosk after RECOVERY_DELAY_MS, because the device may
 * be unattended.
 */
export default function ErrorRecoveryScreen({ error, retry }) {
    const router = useRouter();
    const { debugLog } = useServices();
    const [recoverAt] = useState(() => Date.now() + RECOVERY_DELAY_MS);
    const remainingSec = useCountdown(recoverAt);

    function returnToKiosk() {
        router.replace('/');
        retry();
    }

    useKeepAwake(true);
    useTimeout(returnToKiosk, RECOVERY_DELAY_MS, error);
    useEffect(() => {
        hideAsync();
        debugLog.logError('Duskpanel', error);
    }, [debugLog, error]);

    return (
        <Screen kind="bare">
            <StatusMessage
                icon="life-buoy"
                tone="warning"
                title="Something went wrong"
                message="Your dashboards and settings are safe. The details are in Settings, under Diagnostics."
            >
                <Button label="Show panel" icon="maximize" onPress={returnToKiosk} />
                <AppText variant="secondary" isCentered>
                    Returning by itself in {remainingSec} s
                </AppText>
            </StatusMessage>
        </Screen>
    );
}
