import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export const deviceAuthentication = {
    /** Resolves whether the device has any screen lock. Biometrics imply a passcode. */
    getHasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

    /** Shows the system's biometric or passcode prompt, and resolves whether it was passed. */
    authenticateOwner: async (promptMessage) =>
        (await authenticateAsync({ promptMessage })).success,
};
