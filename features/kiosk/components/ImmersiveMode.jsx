import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While mounted, hides the system bars and makes Android's Back do nothing. */
export default function ImmersiveMode() {
    useEffect(() => {
        if (Platform.OS !== 'android') return undefined;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
        return () => subscription.remove();
    }, []);

    return (
        <>
            <StatusBar style="light" hidden />
            <NavigationBar hidden />
        </>
    );
}
