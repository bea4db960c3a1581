/* global jest */
// Replaces only the native side of each library, so that its real JavaScript runs under the
// adapters. Libraries look up their native module on import, so import this file before them.
import { EventEmitter } from 'node:events';
import { NativeModules } from 'react-native';

import appConfig from '../../app.json';

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// One emitter serves every Expo module, since their event names do not overlap.
const expoEvents = new EventEmitter();

export const getObservedEventNames = () => expoEvents.eventNames();

/** Resolves when every listener has finished. */
export function emitExpoEvent(eventName, payload) {
    return Promise.all(expoEvents.listeners(eventName).map((listener) => listener(payload)));
}

function addListener(eventName, listener) {
    expoEvents.on(eventName, listener);
    return { remove: () => expoEvents.off(eventName, listener) };
}

const createAsyncMock = (result) => jest.fn(async () => result);

export const expoModules = {
    ExpoBattery: {
        addListener,
        getBatteryLevelAsync: createAsyncMock(0.5),
        getBatteryStateAsync: createAsyncMock(1),
    },
    ExpoBrightness: {
        getBrightnessAsync: createAsyncMock(0.5),
        restoreSystemBrightnessAsync: createAsyncMock(),
        setBrightnessAsync: createAsyncMock(),
    },
    ExpoDocumentPicker: { getDocumentAsync: createAsyncMock({ canceled: true, assets: null }) },
    ExpoKeepAwake: { activate: createAsyncMock(), deactivate: createAsyncMock() },
    ExpoLocalAuthentication: {
        authenticateAsync: createAsyncMock({ success: true }),
        getEnrolledLevelAsync: createAsyncMock(0),
    },
    ExponentConstants: { executionEnvironment: 'bare', manifest: appConfig.expo },
    ExpoNetwork: { addListener, getNetworkStateAsync: createAsyncMock({ isConnected: true }) },
    ExpoSecureStore: {
        AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
        deleteValueWithKeyAsync: createAsyncMock(),
        getValueWithKeyAsync: createAsyncMock(null),
        setValueWithKeyAsync: createAsyncMock(),
    },
    ExpoSharing: { shareAsync: createAsyncMock() },
    ExpoStoreBilling: {
        addListener,
        getEntitlementAsync: createAsyncMock({ pro: false }),
        getProductAsync: createAsyncMock({ displayPrice: '1,99 €', isoPeriod: 'P1M' }),
        purchaseAsync: createAsyncMock({ pro: true }),
        restoreAsync: createAsyncMock({ pro: false }),
    },
};

export const reactNativeModules = {
    RNCDatePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCTimePicker: { open: jest.fn(() => new Promise(() => {})), dismiss: createAsyncMock(true) },
    RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
    RNZeroconf: {
        checkLocalNetworkAccess: createAsyncMock('granted'),
        scan: jest.fn(),
        stop: jest.fn(),
    },
};

Object.assign(globalThis.expo.modules, expoModules);
Object.assign(NativeModules, reactNativeModules);
