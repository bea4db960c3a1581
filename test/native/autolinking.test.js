import { runJsonCommand } from './runJsonCommand';

function resolveBillingModule(platform) {
    const { modules } = runJsonCommand(`expo-modules-autolinking resolve --platform ${platform}`);
    return modules.find(({ packageName }) => packageName === 'expo-store-billing');
}

test('links the billing module on iOS', () => {
    expect(resolveBillingModule('apple')).toMatchObject({
        pods: [{ podName: 'ExpoStoreBilling' }],
        modules: [{ class: 'ExpoStoreBillingModule' }],
    });
});

test('links the billing module on Android', () => {
    expect(resolveBillingModule('android').projects).toMatchObject([
        { modules: [{ classifier: 'expo.modules.storebilling.ExpoStoreBillingModule' }] },
    ]);
});

test('links the ML Kit face detector on Android only', () => {
    const linkedPlatforms = ['ios', 'android'].filter((platform) => {
        const command = `expo-modules-autolinking react-native-config --platform ${platform}`;
        return 'react-native-vision-camera-face-detector' in runJsonCommand(command).dependencies;
    });
    expect(linkedPlatforms).toEqual(['android']);
});
