import { expoModules } from '../../test/native/nativeModules';
import { keepAwake } from './keepAwake';

test.each([
    [true, 'activate'],
    [false, 'deactivate'],
])('setIsActive(%s) calls %s with the kiosk tag', async (isActive, methodName) => {
    await keepAwake.setIsActive(isActive);
    expect(expoModules.ExpoKeepAwake[methodName].mock.calls).toEqual([['kiosk']]);
});
