import { runJsonCommand } from './runJsonCommand';

const { ios, android } = runJsonCommand('expo config --type introspect')._internal.modResults;

describe('Info.plist', () => {
    const { infoPlist } = ios;

    // iOS ignores NSAllowsArbitraryLoads beside any of the narrower keys.
    test('allows cleartext HTTP with NSAllowsArbitraryLoads alone', () => {
        expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
    });

    // react-native-zeroconf tests local network access with the first type.
    test('lists the Home Assistant service type first', () => {
        expect(infoPlist.NSBonjourServices[0]).toBe('_home-assistant._tcp');
    });

    test('has our own usage text for the camera, Face ID and the local network only', () => {
        const usageEntries = Object.entries(infoPlist).filter(([key]) =>
            key.endsWith('UsageDescription'),
        );
        expect(Object.fromEntries(usageEntries)).toEqual({
            NSCameraUsageDescription: expect.stringContaining('wake the screen'),
            NSFaceIDUsageDescription: expect.stringContaining('PIN'),
            NSLocalNetworkUsageDescription: expect.stringContaining('dashboards'),
        });
    });

    test('requires the full screen on an iPad', () => {
        expect(infoPlist.UIRequiresFullScreen).toBe(true);
    });

    test('supports all four orientations', () => {
        expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
    });
});

describe('AndroidManifest.xml', () => {
    const { manifest } = android.manifest;
    const [application] = manifest.application;

    function getSimpleNames(elements, { isRemoved }) {
        return elements
            .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
            .map(({ $ }) => $['android:name'].split('.').at(-1))
            .sort();
    }

    test('allows cleartext HTTP', () => {
        expect(application.$['android:usesCleartextTraffic']).toBe('true');
    });

    test('requests the camera as its only runtime permission', () => {
        expect(getSimpleNames(manifest['uses-permission'], { isRemoved: false })).toEqual([
            'CAMERA',
            'INTERNET',
            'USE_BIOMETRIC',
            'USE_FINGERPRINT',
            'VIBRATE',
        ]);
    });

    test('removes the unused permissions that libraries may add', () => {
        expect(getSimpleNames(manifest['uses-permission'], { isRemoved: true })).toEqual([
            'READ_EXTERNAL_STORAGE',
            'RECORD_AUDIO',
            'SYSTEM_ALERT_WINDOW',
            'WRITE_EXTERNAL_STORAGE',
            'WRITE_SETTINGS',
        ]);
    });

    test('removes the components that upload ML Kit statistics', () => {
        const components = [...application.service, ...application.receiver];
        expect(getSimpleNames(components, { isRemoved: true })).toEqual([
            'AlarmManagerSchedulerBroadcastReceiver',
            'JobInfoSchedulerService',
            'TransportBackendDiscovery',
        ]);
    });

    test('opts out of web view metrics', () => {
        expect(application['meta-data']).toContainEqual({
            $: { 'android:name': 'android.webkit.WebView.MetricsOptOut', 'android:value': 'true' },
        });
    });

    test('disables cloud backup', () => {
        expect(application.$['android:allowBackup']).toBe('false');
    });

    // From Android 12, allowBackup does not apply to a transfer between devices.
    test('limits a device transfer with the rules of expo-secure-store', () => {
        expect(application.$['android:dataExtractionRules']).toBe(
            '@xml/secure_store_data_extraction_rules',
        );
    });
});

test('gradle.properties sets minSdkVersion 26', () => {
    expect(android.gradleProperties).toContainEqual(
        expect.objectContaining({ key: 'android.minSdkVersion', value: '26' }),
    );
});
