import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const KEEP_AWAKE_TAG = 'kiosk';

export const keepAwake = {
    /** @param {boolean} isActive Whether the system's screen timeout is suspended. */
    setIsActive: (isActive) =>
        isActive ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
};
