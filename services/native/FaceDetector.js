import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { useCamera } from 'react-native-vision-camera';

import useFaceOutput from './useFaceOutput';

const FRAMES_PER_SECOND = 2;

// Absence is a timeout, because an interrupted camera sends nothing. It also spans a missed frame.
const ABSENCE_TIMEOUT_MS = 1500;

/**
 * Runs the front camera while mounted. It draws no preview, keeps no frame, and does not render
 * again for a frame.
 *
 * @param {object} props
 * @param {number} props.minFaceSize The smallest face that counts, as a fraction of the frame width.
 * @param {(isFacePresent: boolean) => void} props.onFacePresenceChange
 * @param {(error: Error) => void} props.onError
 */
export default function FaceDetector({ minFaceSize, onFacePresenceChange, onError }) {
    const reportPresence = useEffectEvent(onFacePresenceChange);
    const faceListenerRef = useRef(null);

    useEffect(() => {
        let absenceTimeout = null;
        faceListenerRef.current = () => {
            if (absenceTimeout === null) reportPresence(true);
            clearTimeout(absenceTimeout);
            absenceTimeout = setTimeout(() => {
                absenceTimeout = null;
                reportPresence(false);
            }, ABSENCE_TIMEOUT_MS);
        };
        return () => {
            // The session stops asynchronously, so a frame can still arrive.
            faceListenerRef.current = null;
            clearTimeout(absenceTimeout);
        };
    }, []);

    const onFace = useCallback(() => faceListenerRef.current?.(), []);
    const output = useFaceOutput({ minFaceSize, maxFps: FRAMES_PER_SECOND, onFace, onError });

    useCamera({
        isActive: true,
        device: 'front',
        outputs: [output],
        constraints: [{ fps: FRAMES_PER_SECOND }],
        // The default source keeps the accelerometer running.
        orientationSource: 'interface',
        onError,
    });

    return null;
}
