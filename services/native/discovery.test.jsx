import { DeviceEventEmitter } from 'react-native';

import { reactNativeModules } from '../../test/native/nativeModules';
import { discovery } from './discovery';

const { RNZeroconf } = reactNativeModules;

const getListenerCount = () => DeviceEventEmitter.listenerCount('RNZeroconfResolved');

test('checkAccess resolves the native status', async () => {
    RNZeroconf.checkLocalNetworkAccess.mockResolvedValueOnce('unknown');
    expect(await discovery.checkAccess()).toBe('unknown');
});

test('checkAccess leaves no device listener', async () => {
    await discovery.checkAccess();
    expect(getListenerCount()).toBe(0);
});

describe('browseServices', () => {
    const onService = jest.fn();
    const onError = jest.fn();
    let scanId;
    let stopBrowsing;

    beforeEach(() => {
        jest.clearAllMocks();
        stopBrowsing = discovery.browseServices({
            serviceType: 'home-assistant',
            onService,
            onError,
        });
        [scanId] = RNZeroconf.scan.mock.lastCall;
    });

    afterEach(() => stopBrowsing());

    test('scans for serviceType over TCP', () => {
        expect(RNZeroconf.scan.mock.lastCall.slice(1, 4)).toEqual([
            'home-assistant',
            'tcp',
            'local.',
        ]);
    });

    test('reports a resolved service', () => {
        const service = {
            name: 'Home',
            host: 'homeassistant.local.',
            port: 8123,
            addresses: ['127.0.0.1'],
            txt: { location_name: 'Home' },
        };
        DeviceEventEmitter.emit('RNZeroconfResolved', { ...service, scanId });
        expect(onService).toHaveBeenCalledWith(expect.objectContaining(service));
    });

    test('reports a scan error', () => {
        DeviceEventEmitter.emit('RNZeroconfError', { message: 'policy denied', scanId });
        expect(onError).toHaveBeenCalledWith(expect.objectContaining({ message: 'policy denied' }));
    });

    test('the returned function releases the scan and its listeners', () => {
        stopBrowsing();
        expect(RNZeroconf.stop.mock.lastCall[0]).toBe(scanId);
        expect(getListenerCount()).toBe(0);
    });
});
