import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeCamera } from '../../../dev/camera.fake';
import { createFakeAppLifecycle, createFakeStorage } from '../../../dev/device.fake';
import { createConfigStore } from '../../../services/configStore';
import { createJsonStorage } from '../../../services/jsonStorage';
import { createCameraAccessStore } from './cameraAccessStore';

async function startStore(permission) {
    const storage = createFakeStorage();
    const services = {
        appLifecycle: createFakeAppLifecycle(),
        camera: createFakeCamera({ permission }),
        configStore: createConfigStore({ storage }),
        debugLog: { logError: jest.fn() },
        preferences: createJsonStorage(storage, async () => 'test'),
    };
    await services.configStore.loadConfig();
    const store = createCameraAccessStore(services);
    store.startMonitoring();
    await flushPromises();
    const getIsEnabled = () => services.configStore.getState().config.settings.proximityEnabled;
    return { ...services, store, getIsEnabled };
}

test('proximity that an import enables without the permission is turned off', async () => {
    const { configStore, getIsEnabled } = await startStore('undetermined');
    await configStore.updateSettings({ proximityEnabled: true });
    await flushPromises();
    expect(getIsEnabled()).toBe(false);
});

test.each([
    ['undetermined', false],
    ['denied', true],
])(
    'an import with the permission %s sets isProximityBlocked to %s',
    async (permission, expected) => {
        const { configStore, store } = await startStore(permission);
        await configStore.updateSettings({ proximityEnabled: true });
        await flushPromises();
        expect(store.getState().isProximityBlocked).toBe(expected);
    },
);

test('a failure to read the permission is not a revocation', async () => {
    const { camera, configStore, getIsEnabled, store } = await startStore('granted');
    await configStore.updateSettings({ proximityEnabled: true });
    jest.spyOn(camera, 'getPermission').mockRejectedValue(new Error('Camera service unavailable'));
    await store.refreshAccess();
    expect(getIsEnabled()).toBe(true);
});

test('a foreground event during the prompt does not undo the grant', async () => {
    const { appLifecycle, getIsEnabled, store } = await startStore('undetermined');
    store.enableProximity();
    appLifecycle.setIsForeground(true);
    await flushPromises();
    expect(store.getState().permission).toBe('granted');
    expect(getIsEnabled()).toBe(true);
});
