import {
    getBrightnessAsync,
    restoreSystemBrightnessAsync,
    setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';

// Android's value for a window that follows the system's level.
const BRIGHTNESS_OVERRIDE_NONE = -1;

/**
 * `setLevel` takes a level from 0 to 1. `restoreLevel` takes what `getLevel` resolved before the
 * first `setLevel`.
 */
export const brightness = Platform.select({
    // The app and the system share one level.
    ios: {
        getLevel: getBrightnessAsync,
        setLevel: setBrightnessAsync,
        restoreLevel: setBrightnessAsync,
    },
    // Only the app's window changes, so there is no level to save. Reading the system's level
    // would also throw on a device that lacks the adaptive brightness offset setting.
    android: {
        getLevel: async () => BRIGHTNESS_OVERRIDE_NONE,
        setLevel: setBrightnessAsync,
        restoreLevel: restoreSystemBrightnessAsync,
    },
});
