import { getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';

import FaceDetector from './FaceDetector';

const PERMISSION_BY_STATUS = {
    authorized: 'granted',
    denied: 'denied',
    restricted: 'denied',
    'not-determined': 'undetermined',
};

export const camera = {
    FaceDetector,

    getHasFrontCamera: async () => Boolean(await getDefaultCameraDevice('front')),

    /**
     * Android reports a revoked permission as undetermined, because the app may ask again.
     *
     * @returns {Promise<'granted' | 'denied' | 'undetermined'>}
     */
    getPermission: async () => PERMISSION_BY_STATUS[VisionCamera.cameraPermissionStatus],

    /** @returns {Promise<'granted' | 'denied'>} */
    requestPermission: async () =>
        (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
};
