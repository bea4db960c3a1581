import { expoModules } from '../../test/native/nativeModules';
import { deviceAuthentication } from './deviceAuthentication';

const { authenticateAsync, getEnrolledLevelAsync } = expoModules.ExpoLocalAuthentication;
const { SecurityLevel } = jest.requireActual('expo-local-authentication');

test.each([
    ['NONE', false],
    ['SECRET', true],
    ['BIOMETRIC_STRONG', true],
])('getHasPasscode maps level %s to %s', async (levelName, hasPasscode) => {
    getEnrolledLevelAsync.mockResolvedValueOnce(SecurityLevel[levelName]);
    expect(await deviceAuthentication.getHasPasscode()).toBe(hasPasscode);
});

test.each([true, false])('authenticateOwner resolves %s as the prompt does', async (success) => {
    authenticateAsync.mockResolvedValueOnce({ success });
    expect(await deviceAuthentication.authenticateOwner('Reset the PIN')).toBe(success);
});

test('authenticateOwner shows promptMessage and leaves the passcode fallback on', async () => {
    await deviceAuthentication.authenticateOwner('Reset the PIN');
    expect(authenticateAsync).toHaveBeenLastCalledWith({
        promptMessage: 'Reset the PIN',
        cancelLabel: 'Cancel',
    });
});
