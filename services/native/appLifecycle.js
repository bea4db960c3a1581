import { AppState } from 'react-native';

// iOS's `inactive` counts as background, because it is the last moment to restore the brightness.
const isForegroundState = (appState) => appState !== 'background' && appState !== 'inactive';

export const appLifecycle = {
    getIsForeground: () => isForegroundState(AppState.currentState),

    /** @param {(isForeground: boolean) => void} listener */
    onChange(listener) {
        const subscription = AppState.addEventListener('change', (appState) =>
            listener(isForegroundState(appState)),
        );
        return () => subscription.remove();
    },
};
