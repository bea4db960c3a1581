import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// Most tablets have no vibration motor, so a failure is expected and needs no report.
const ignoreFailure = () => {};

export function playSelectionHaptic() {
    selectionAsync().catch(ignoreFailure);
}

export function playSuccessHaptic() {
    notificationAsync(NotificationFeedbackType.Success).catch(ignoreFailure);
}
