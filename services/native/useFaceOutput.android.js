import { useMemo, useState } from 'react';
import { CommonResolutions, useFrameOutput } from 'react-native-vision-camera';
import { useFaceDetector } from 'react-native-vision-camera-face-detector';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

/**
 * Returns a camera output that calls `onFace`. Few Android cameras run below 15 fps, so frames
 * beyond `maxFps` are dropped without analysis.
 */
export default function useFaceOutput({ minFaceSize, maxFps, onFace, onError }) {
    const detector = useFaceDetector(useMemo(() => ({ minFaceSize }), [minFaceSize]));
    const [nextAnalysisTime] = useState(() => createSynchronizable(0));
    const reportError = (message) => onError(new Error(`Face detection failed: ${message}`));

    return useFrameOutput({
        targetResolution: CommonResolutions.VGA_4_3,
        // ML Kit cannot read the default, which is a GPU buffer.
        pixelFormat: 'yuv',
        onFrame(frame) {
            'worklet';
            try {
                const now = performance.now();
                if (now < nextAnalysisTime.getBlocking()) return;
                nextAnalysisTime.setBlocking(now + 1000 / maxFps);
                if (detector.detectFaces(frame).length > 0) scheduleOnRN(onFace);
            } catch (error) {
                scheduleOnRN(reportError, error.message);
            } finally {
                frame.dispose();
            }
        },
    });
}
