import { expoModules } from '../../test/native/nativeModules';
import { describeOnPlatform } from '../../test/native/platforms';
import { brightness } from './brightness';

const { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } =
    expoModules.ExpoBrightness;

beforeEach(() => jest.clearAllMocks());

test('setLevel sets the native level', async () => {
    await brightness.setLevel(0.8);
    expect(setBrightnessAsync).toHaveBeenCalledWith(0.8);
});

describeOnPlatform('ios', () => {
    test('getLevel resolves the native level', async () => {
        expect(await brightness.getLevel()).toBe(0.5);
    });

    test('restoreLevel sets the saved level', async () => {
        await brightness.restoreLevel(0.3);
        expect(setBrightnessAsync).toHaveBeenCalledWith(0.3);
    });
});

describeOnPlatform('android', () => {
    test('getLevel resolves without reading the system settings', async () => {
        expect(await brightness.getLevel()).toBe(-1);
        expect(getBrightnessAsync).not.toHaveBeenCalled();
    });

    test('restoreLevel clears the window override', async () => {
        await brightness.restoreLevel(0.3);
        expect(restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
        expect(setBrightnessAsync).not.toHaveBeenCalled();
    });
});
