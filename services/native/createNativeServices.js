import AsyncStorage from '@react-native-async-storage/async-storage';

import { appLifecycle } from './appLifecycle';
import { battery } from './battery';
import { billing } from './billing';
import { brightness } from './brightness';
import { camera } from './camera';
import { deviceAuthentication } from './deviceAuthentication';
import { discovery } from './discovery';
import { files } from './files';
import { keepAwake } from './keepAwake';
import NativeTimePicker from './NativeTimePicker';
import NativeWebView from './NativeWebView';
import { network } from './network';
import { secureStorage } from './secureStorage';

/** @returns {import('../deviceServices').DeviceServices} */
export function createNativeServices() {
    return {
        appLifecycle,
        battery,
        billing,
        brightness,
        camera,
        deviceAuthentication,
        discovery,
        files,
        keepAwake,
        network,
        secureStorage,
        storage: AsyncStorage,
        TimePicker: NativeTimePicker,
        WebView: NativeWebView,
    };
}
