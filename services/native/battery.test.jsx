import { emitExpoEvent, expoModules, getObservedEventNames } from '../../test/native/nativeModules';
import { battery } from './battery';

const { getBatteryLevelAsync, getBatteryStateAsync } = expoModules.ExpoBattery;
const { BatteryState } = jest.requireActual('expo-battery');

test.each([
    ['UNPLUGGED', false],
    ['CHARGING', true],
    ['FULL', true],
    ['NOT_CHARGING', true],
    ['UNKNOWN', null],
])('maps state %s to isCharging %s', async (stateName, isCharging) => {
    getBatteryStateAsync.mockResolvedValueOnce(BatteryState[stateName]);
    expect(await battery.getPowerState()).toEqual({ level: 0.5, isCharging });
});

test('maps an unknown level to null', async () => {
    getBatteryLevelAsync.mockResolvedValueOnce(-1);
    expect(await battery.getPowerState()).toMatchObject({ level: null });
});

test.each(['Expo.batteryLevelDidChange', 'Expo.batteryStateDidChange'])(
    'reports the whole power state on %s',
    async (eventName) => {
        const listener = jest.fn();
        const unsubscribe = battery.onChange(listener);
        await emitExpoEvent(eventName);
        unsubscribe();
        expect(listener.mock.calls).toEqual([[{ level: 0.5, isCharging: false }]]);
    },
);

test('removes both native listeners on unsubscribe', () => {
    battery.onChange(jest.fn())();
    expect(getObservedEventNames()).toEqual([]);
});
