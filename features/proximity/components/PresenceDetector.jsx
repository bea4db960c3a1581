import { useEffect, useEffectEvent, useState } from 'react';

import useServices from '../../../hooks/useServices';
import useTimeout from '../../../hooks/useTimeout';
import { getBackoffDelay } from '../../../utils/backoff';
import useCameraAccess from '../hooks/useCameraAccess';
import { LOG_SOURCE } from '../services/cameraAccessStore';

// Fractions of the frame width. At a 70° field of view, a face at about 0.5 m, 1 m and 2 m.
const MIN_FACE_SIZES = { low: 0.2, medium: 0.1, high: 0.05 };
const RESTART_BACKOFF = { initialMs: 2000, maxMs: 60_000 };

/**
 * Runs the front camera while it is mounted and permitted, and restarts it after an error.
 * `onPresenceChange` is called on changes only, and with false when the camera stops while a face
 * is present. `errorFallback` is rendered between an error and the restart, and `children`
 * otherwise.
 */
export default function PresenceDetector({
    sensitivity,
    onPresenceChange,
    errorFallback = null,
    children,
}) {
    const { camera, debugLog } = useServices();
    const { permission, refreshAccess } = useCameraAccess();
    const [isPresent, setIsPresent] = useState(false);
    const [failureCount, setFailureCount] = useState(0);
    const [isRestartPending, setIsRestartPending] = useState(false);
    const isPermitted = permission === 'granted';

    // A camera that stops does not report that the face has gone.
    if (isPresent && (!isPermitted || isRestartPending)) setIsPresent(false);

    const reportPresence = useEffectEvent(onPresenceChange);
    useEffect(() => {
        if (!isPresent) return undefined;
        reportPresence(true);
        // As a cleanup, this also reports absence on unmount.
        return () => reportPresence(false);
    }, [isPresent]);

    useTimeout(
        () => setIsRestartPending(false),
        isRestartPending ? getBackoffDelay(failureCount, RESTART_BACKOFF) : null,
    );

    function handleFacePresenceChange(isFacePresent) {
        setIsPresent(isFacePresent);
        if (isFacePresent) setFailureCount(0);
    }

    function handleError(error) {
        debugLog.logError(LOG_SOURCE, error);
        setFailureCount((count) => count + 1);
        setIsRestartPending(true);
        // A device policy can withdraw the permission without a relaunch.
        refreshAccess();
    }

    if (!isPermitted) return null;
    if (isRestartPending) return errorFallback;
    return (
        <>
            <camera.FaceDetector
                minFaceSize={MIN_FACE_SIZES[sensitivity]}
                onFacePresenceChange={handleFacePresenceChange}
                onError={handleError}
            />
            {children}
        </>
    );
}
