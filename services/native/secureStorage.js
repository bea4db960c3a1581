import {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    deleteItemAsync,
    getItemAsync,
    setItemAsync,
} from 'expo-secure-store';

// Items stay readable while the device is locked, and a backup never moves them to another device.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * Keys must match `[\w.-]+`.
 *
 * @type {import('../deviceServices').KeyValueStorage}
 */
export const secureStorage = {
    getItem: (key) => getItemAsync(key, OPTIONS),
    setItem: (key, value) => setItemAsync(key, value, OPTIONS),
    removeItem: (key) => deleteItemAsync(key, OPTIONS),
};
