import {
    getBrightnessAsync,
    restoreSystemBrightnessAsync,
    setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';

/** Levels run from 0 to 1. iOS changes the system's level; Android overrides it for one window. */
export const brightness = {
    getLevel: () => getBrightnessAsync(),

    setLevel: (level) => setBrightnessAsync(level),

    /** @param {number} savedLevel What `getLevel` resolved before the first `setLevel`. */
    restoreLevel: (savedLevel) =>
        Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(savedLevel),
};
