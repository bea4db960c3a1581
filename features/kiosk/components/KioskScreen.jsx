import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import useIsForeground from '../../../hooks/useIsForeground';
import PresenceDetector from '../../proximity/components/PresenceDetector';
import useEffectiveConfig from '../../subscription/hooks/useEffectiveConfig';
import useKeepAwake from '../hooks/useKeepAwake';
import useKioskStore from '../hooks/useKioskStore';
import useRequestedDashboard from '../hooks/useRequestedDashboard';
import { isDimmingSuspended } from '../utils/dimmingRules';
import DashboardStack from './DashboardStack';
import DimmableSurface from './DimmableSurface';
import GestureHint from './GestureHint';
import ImmersiveMode from './ImmersiveMode';

export default function KioskScreen() {
    const config = useEffectiveConfig();
    const { dispatchDisplayEvent, setIsShowing } = useKioskStore();
    const isFocused = useIsFocused();
    const isShowing = useIsForeground() && isFocused;
    const { keepAwake, proximityEnabled, proximitySensitivity } = config.settings;

    useRequestedDashboard();
    useKeepAwake(isShowing && keepAwake);
    useEffect(() => {
        if (!isShowing) return undefined;
        setIsShowing(true);
        return () => setIsShowing(false);
    }, [isShowing, setIsShowing]);

    return (
        <DimmableSurface config={config}>
            <DashboardStack config={config} />
            <GestureHint />
            {isFocused && <ImmersiveMode />}
            {isShowing && proximityEnabled && !isDimmingSuspended(config) && (
                <PresenceDetector
                    sensitivity={proximitySensitivity}
                    onPresenceChange={(isPresent) =>
                        dispatchDisplayEvent(isPresent ? 'faceAppeared' : 'faceLeft')
                    }
                />
            )}
        </DimmableSurface>
    );
}
