import { useEffect, useEffectEvent } from 'react';

import { createSignal } from './createSignal';

/** A front camera whose face is switched with `setIsFacePresent`. */
export function createFakeCamera({ permission = 'undetermined', hasFrontCamera = true } = {}) {
    const state = { permission, hasFrontCamera, promptResult: 'granted', promptCount: 0 };
    const face = createSignal(false);

    function FaceDetector({ onFacePresenceChange }) {
        const reportPresence = useEffectEvent(onFacePresenceChange);
        useEffect(() => {
            if (face.getValue()) reportPresence(true);
            return face.onChange((isFacePresent) => reportPresence(isFacePresent));
        }, []);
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

        getListenerCount: face.getListenerCount,
        getIsRunning: () => face.getListenerCount() > 0,
        getPromptCount: () => state.promptCount,
        setIsFacePresent: face.setValue,
        setState: (fields) => Object.assign(state, fields),
    };
}
