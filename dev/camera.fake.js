import { useEffect, useEffectEvent } from 'react';

import { createSignal } from './createSignal';

/** A front camera whose face is switched with `setIsFacePresent`. */
export function createFakeCamera({ permission = 'undetermined', hasFrontCamera = true } = {}) {
    const state = { permission, hasFrontCamera, promptResult: 'granted', promptCount: 0 };
    const face = createSignal(false);
    const failure = createSignal(null);
    let lastMinFaceSize = null;

    function FaceDetector({ minFaceSize, onFacePresenceChange, onError }) {
        const reportPresence = useEffectEvent(onFacePresenceChange);
        const reportError = useEffectEvent(onError);
        useEffect(() => {
            if (face.getValue()) reportPresence(true);
            return face.onChange((isFacePresent) => reportPresence(isFacePresent));
        }, []);
        useEffect(() => failure.onChange((error) => reportError(error)), []);
        useEffect(() => {
            lastMinFaceSize = minFaceSize;
        }, [minFaceSize]);
        return null;
    }

    return {
        FaceDetector,
        getHasFrontCamera: async () => state.hasFrontCamera,
        getPermission: async () => state.permission,
        async requestPermission() {
            state.promptCount += 1;
            if (state.permission === 'undetermined') state.permission = state.promptResult;
            return state.permission;
        },

        emitError: (message) => failure.setValue(new Error(message)),
        getListenerCount: face.getListenerCount,
        getIsRunning: () => face.getListenerCount() > 0,
        getMinFaceSize: () => lastMinFaceSize,
        getPromptCount: () => state.promptCount,
        setIsFacePresent: face.setValue,
        setState: (fields) => Object.assign(state, fields),
    };
}
