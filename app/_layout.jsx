import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { STACK_SCREEN_OPTIONS } from '../components/navigation/stackOptions';
import StartupGate from '../components/StartupGate';
import ToastHost from '../components/ToastHost';

// A deep link opens on top of the Kiosk, so closing it always leads back there.
export const unstable_settings = { anchor: 'index' };

export default function RootLayout() {
    return (
        <GestureHandlerRootView>
            <StatusBar style="light" />
            <StartupGate>
                <Stack screenOptions={{ ...STACK_SCREEN_OPTIONS, animation: 'fade' }} />
            </StartupGate>
            <ToastHost />
        </GestureHandlerRootView>
    );
}
