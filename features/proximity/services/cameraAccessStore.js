import { z } from 'zod';
import { createStore } from 'zustand';

import { createSerialQueue } from '../../../utils/serialQueue';

export const LOG_SOURCE = 'Camera';
const BLOCKED_FLAG_KEY = 'isProximityBlocked';

const selectProximityEnabled = (configState) => configState.config.settings.proximityEnabled;

/**
 * A zustand store of `{ permission, hasFrontCamera, isProximityBlocked }`. `isProximityBlocked`
 * means that proximity is off only because the permission was refused or revoked. It is persisted,
 * since the owner may not open Settings until several launches later.
 */
export function createCameraAccessStore(services) {
    const { appLifecycle, camera, configStore, debugLog, preferences, toasts } = services;
    const store = createStore(() => ({
        permission: 'undetermined',
        hasFrontCamera: true,
        isProximityBlocked: false,
    }));
    // Closing the permission prompt is also a foreground event, whose check must run after it.
    const enqueue = createSerialQueue();
    const logError = (error) => debugLog.logError(LOG_SOURCE, error);

    async function loadBlockedFlag() {
        const isProximityBlocked = await preferences.readValue(BLOCKED_FLAG_KEY, z.boolean());
        store.setState({ isProximityBlocked: isProximityBlocked ?? false });
    }

    async function saveBlockedFlag(isProximityBlocked) {
        if (isProximityBlocked === store.getState().isProximityBlocked) return;
        store.setState({ isProximityBlocked });
        await preferences.writeValue(BLOCKED_FLAG_KEY, isProximityBlocked).catch(logError);
    }

    async function checkAccess(isImport) {
        const permission = await camera.getPermission();
        store.setState({ permission });
        if (permission === 'granted') {
            await saveBlockedFlag(false);
        } else if (selectProximityEnabled(configStore.getState())) {
            // System settings have no camera switch until the app has prompted once.
            await saveBlockedFlag(!isImport || permission === 'denied');
            await configStore.updateSettings({ proximityEnabled: false });
        }
        store.setState({ hasFrontCamera: await camera.getHasFrontCamera() });
    }

    async function requestAccess() {
        const permission = await camera.requestPermission();
        store.setState({ permission });
        await saveBlockedFlag(permission !== 'granted');
        if (permission === 'granted') await configStore.updateSettings({ proximityEnabled: true });
    }

    /** Reads the permission without prompting, and turns proximity off when it is missing. */
    function refreshAccess({ isImport = false } = {}) {
        return enqueue(() => checkAccess(isImport)).catch(logError);
    }

    /** Prompts for the permission, and turns proximity on when it is granted. */
    function enableProximity() {
        return enqueue(requestAccess).catch((error) => {
            logError(error);
            toasts.showToast('Couldn’t ask for the camera. Try again.', 'error');
        });
    }

    /** Returns a function that stops the monitoring. */
    function startMonitoring() {
        enqueue(loadBlockedFlag).catch(logError);
        refreshAccess();
        const unsubscribeFromLifecycle = appLifecycle.onChange((isForeground) => {
            if (isForeground) refreshAccess();
        });
        // An imported file can turn proximity on without the switch and its prompt.
        const unsubscribeFromConfig = configStore.subscribe((state, previousState) => {
            if (selectProximityEnabled(state) && !selectProximityEnabled(previousState)) {
                refreshAccess({ isImport: true });
            }
        });

        return () => {
            unsubscribeFromLifecycle();
            unsubscribeFromConfig();
        };
    }

    return { ...store, enableProximity, refreshAccess, startMonitoring };
}
