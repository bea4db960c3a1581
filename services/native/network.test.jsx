import { emitExpoEvent, expoModules, getObservedEventNames } from '../../test/native/nativeModules';
import { network } from './network';

test('counts a network without internet access as connected', async () => {
    expoModules.ExpoNetwork.getNetworkStateAsync.mockResolvedValueOnce({
        isConnected: true,
        isInternetReachable: false,
    });
    expect(await network.getIsConnected()).toBe(true);
});

test('onChange drops events that repeat the state', async () => {
    const listener = jest.fn();
    const unsubscribe = network.onChange(listener);
    for (const isConnected of [false, true, true, false]) {
        await emitExpoEvent('onNetworkStateChanged', { isConnected });
    }
    unsubscribe();
    expect(listener.mock.calls).toEqual([[false], [true], [false]]);
});

test('removes the native listener on unsubscribe', () => {
    network.onChange(jest.fn())();
    expect(getObservedEventNames()).toEqual([]);
});
