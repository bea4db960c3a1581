import { createContext, useEffect, useState } from 'react';

import useServices from '../../../hooks/useServices';
import { createCameraAccessStore } from '../services/cameraAccessStore';

export const CameraAccessContext = createContext(null);

/** Tracks the camera permission, and turns proximity off when it is revoked. */
export default function CameraProvider({ children }) {
    const services = useServices();
    const [cameraAccessStore] = useState(() => createCameraAccessStore(services));

    useEffect(() => cameraAccessStore.startMonitoring(), [cameraAccessStore]);

    return <CameraAccessContext value={cameraAccessStore}>{children}</CameraAccessContext>;
}
