import { createFakeBilling } from './billing.fake';
import { createFakeCamera } from './camera.fake';
import {
    createFakeAppLifecycle,
    createFakeBattery,
    createFakeBrightness,
    createFakeDeviceAuthentication,
    createFakeKeepAwake,
    createFakeNetwork,
    createFakeStorage,
} from './device.fake';
import { createFakeDiscovery } from './discovery.fake';
import { createFakeFiles } from './files.fake';
import FakeTimePicker from './TimePicker.fake';

/**
 * Every device service except `WebView`, which differs between the preview and Jest.
 *
 * @param {object} options The initial state of a fake under its name: `{ billing: { pro: true } }`.
 */
export function createFakeServices(options = {}) {
    return {
        appLifecycle: createFakeAppLifecycle(),
        battery: createFakeBattery(),
        billing: createFakeBilling(options.billing),
        brightness: createFakeBrightness(),
        camera: createFakeCamera(options.camera),
        deviceAuthentication: createFakeDeviceAuthentication(options.deviceAuthentication),
        discovery: createFakeDiscovery(options.discovery),
        files: createFakeFiles(),
        keepAwake: createFakeKeepAwake(),
        network: createFakeNetwork(options.network),
        secureStorage: createFakeStorage(),
        storage: createFakeStorage(),
        TimePicker: FakeTimePicker,
    };
}
