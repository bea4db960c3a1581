import { Stack } from 'expo-router';

import OnboardingScreen from '../features/dashboards/components/OnboardingScreen';
import KioskScreen from '../features/kiosk/components/KioskScreen';
import useConfig from '../hooks/useConfig';

export default function RootRoute() {
    const isKiosk = useConfig().dashboards.length > 0;
    return (
        <>
            {/* On iOS the stack's top screen decides both, and overrides expo-status-bar. */}
            <Stack.Screen options={{ autoHideHomeIndicator: isKiosk, statusBarHidden: isKiosk }} />
            {isKiosk ? <KioskScreen /> : <OnboardingScreen />}
        </>
    );
}
