import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import Banner from '../../../components/Banner';
import useIsForeground from '../../../hooks/useIsForeground';
import PresenceDetector from './PresenceDetector';

const PRESENT_STATUS = { tone: 'active', icon: 'user-check', message: 'Someone is in view' };
const ABSENT_STATUS = { tone: 'neutral', icon: 'user', message: 'Nobody is in view' };
const ERROR_STATUS = {
    tone: 'warning',
    icon: 'camera-off',
    message: 'The camera stopped and will restart shortly. Close any other app that is using it.',
};

/** Shows whether a face is in view. The camera runs only while the screen is being shown. */
export default function PresenceIndicator({ sensitivity }) {
    const isFocused = useIsFocused();
    const isForeground = useIsForeground();
    const [isPresent, setIsPresent] = useState(false);
    const statusBanner = <Banner {...(isPresent ? PRESENT_STATUS : ABSENT_STATUS)} />;

    if (!isFocused || !isForeground) return statusBanner;
    return (
        <PresenceDetector
            sensitivity={sensitivity}
            onPresenceChange={setIsPresent}
            errorFallback={<Banner {...ERROR_STATUS} />}
        >
            {statusBanner}
        </PresenceDetector>
    );
}
