import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { STACK_SCREEN_OPTIONS } from '../components/navigation/stackOptions';
import StartupGate from '../components/StartupGate';
import ToastHost from '../components/ToastHost';
import HomeServerProvider from '../features/home-server/components/HomeServerProvider';
import HubProvider from '../features/hub/components/HubProvider';
import KioskProvider from '../features/kiosk/components/KioskProvider';
import CameraProvider from '../features/proximity/components/CameraProvider';
import SubscriptionProvider from '../features/subscription/components/SubscriptionProvider';

export { default as ErrorBoundary } from '../features/kiosk/components/ErrorRecoveryScreen';

// A deep link opens on top of the Kiosk, so closing it always leads back there.
export const unstable_settings = { anchor: 'index' };

function FeatureProviders({ children }) {
    return (
        <SubscriptionProvider>
            <CameraProvider>
                <HomeServerProvider>
                    <KioskProvider>
                        <HubProvider>{children}</HubProvider>
                    </KioskProvider>
                </HomeServerProvider>
            </CameraProvider>
        </SubscriptionProvider>
    );
}

export default function RootLayout() {
    return (
        <GestureHandlerRootView>
            <StatusBar style="light" />
            <StartupGate>
                <FeatureProviders>
                    <Stack screenOptions={{ ...STACK_SCREEN_OPTIONS, animation: 'fade' }} />
                </FeatureProviders>
            </StartupGate>
            <ToastHost />
        </GestureHandlerRootView>
    );
}
