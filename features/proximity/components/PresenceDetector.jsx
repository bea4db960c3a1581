import { useState } from 'react';

import useServices from '../../../hooks/useServices';
import useTimeout from '../../../hooks/useTimeout';
import { getBackoffDelay } from '../../../utils/backoff';
import useCameraAccess from '../hooks/useCameraAccess';
import { LOG_SOURCE } from '../services/cameraAccessStore';
import CameraSession from './CameraSession';

// Fractions of the frame width. At a 70° field of view, a face at about 0.5 m, 1 m and 2 m.
const MIN_FACE_SIZES = { low: 0.2, medium: 0.1, high: 0.05 };
const RESTART_BACKOFF = { initialMs: 2000, maxMs: 60_000 };

/**
 * Runs the front camera while it is mounted and permitted, and restarts it after an error.
 * `onPresenceChange` is called on changes only, and with false when the camera stops on a face.
 * `errorFallback` is rendered between an error and the restart, and `children` otherwise.
 */
export default function PresenceDetector({
    sensitivity,
    onPresenceChange,
    errorFallback = null,
    children,
}) {
    const { debugLog } = useServices();
    const { permission, refreshAccess } = useCameraAccess();
    const [failureCount, setFailureCount] = useState(0);
    const [isRestartPending, setIsRestartPending] = useState(false);

    useTimeout(
        () => setIsRestartPending(false),
        isRestartPending ? getBackoffDelay(failureCount, RESTART_BACKOFF) : null,
    );

    function handlePresenceChange(isPresent) {
        if (isPresent) setFailureCount(0);
        onPresenceChange(isPresent);
    }

    function handleError(error) {
        debugLog.logError(LOG_SOURCE, error);
        setFailureCount((count) => count + 1);
        setIsRestartPending(true);
        // A device policy can withdraw the permission without a relaunch.
        refreshAccess();
    }

    if (permission !== 'granted') return null;
    if (isRestartPending) return errorFallback;
    return (
        <>
            <CameraSession
                minFaceSize={MIN_FACE_SIZES[sensitivity]}
                onPresenceChange={handlePresenceChange}
                onError={handleError}
            />
            {children}
        </>
    );
}
