import { useEffect, useEffectEvent, useState } from 'react';

import useServices from '../../../hooks/useServices';
import useTimeout from '../../../hooks/useTimeout';

/** Three frames at 2 fps. The detector loses a face briefly whenever its owner looks aside. */
export const ABSENCE_DEBOUNCE_MS = 1500;

/** One run of the camera, which debounces the detector's results into presence changes. */
export default function CameraSession({ minFaceSize, onPresenceChange, onError }) {
    const { FaceDetector } = useServices().camera;
    const [isFaceInFrame, setIsFaceInFrame] = useState(false);
    const [isPresent, setIsPresent] = useState(false);
    const reportPresence = useEffectEvent(onPresenceChange);

    useTimeout(() => setIsPresent(false), isPresent && !isFaceInFrame ? ABSENCE_DEBOUNCE_MS : null);

    useEffect(() => {
        if (!isPresent) return undefined;
        reportPresence(true);
        // The cleanup runs both when the person leaves and when the session ends.
        return () => reportPresence(false);
    }, [isPresent]);

    function handleFacePresenceChange(isFacePresent) {
        setIsFaceInFrame(isFacePresent);
        if (isFacePresent) setIsPresent(true);
    }

    return (
        <FaceDetector
            minFaceSize={minFaceSize}
            onFacePresenceChange={handleFacePresenceChange}
            onError={onError}
        />
    );
}
