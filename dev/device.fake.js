import { createSignal } from './createSignal';

/** In-memory key-value storage. `items` exposes the stored strings. */
export function createFakeStorage() {
    const items = new Map();
    return {
        items,
        getItem: async (key) => items.get(key) ?? null,
        setItem: async (key, value) => void items.set(key, value),
        removeItem: async (key) => void items.delete(key),
    };
}

export function createFakeAppLifecycle() {
    const { getValue, setValue, ...subscriptions } = createSignal(true);
    return { ...subscriptions, getIsForeground: getValue, setIsForeground: setValue };
}

export function createFakeNetwork({ isConnected = true } = {}) {
    const { getValue, setValue, ...subscriptions } = createSignal(isConnected);
    return { ...subscriptions, getIsConnected: async () => getValue(), setIsConnected: setValue };
}

export function createFakeBattery() {
    const { getValue, setValue, ...subscriptions } = createSignal({
        level: 0.78,
        isCharging: true,
    });
    return { ...subscriptions, getPowerState: async () => getValue(), setPowerState: setValue };
}

/** Behaves as iOS does, where the app and the system share one brightness level. */
export function createFakeBrightness() {
    let level = 0.5;
    const setLevel = async (nextLevel) => {
        level = nextLevel;
    };
    return { getLevel: async () => level, setLevel, restoreLevel: setLevel };
}

export function createFakeKeepAwake() {
    let isActive = false;
    return {
        getIsActive: () => isActive,
        async setIsActive(nextIsActive) {
            isActive = nextIsActive;
        },
    };
}

export function createFakeDeviceAuthentication({ hasPasscode = true } = {}) {
    const state = { hasPasscode, isAccepted: true };
    return {
        getHasPasscode: async () => state.hasPasscode,
        authenticateOwner: async () => state.hasPasscode && state.isAccepted,
        setState: (fields) => Object.assign(state, fields),
    };
}
