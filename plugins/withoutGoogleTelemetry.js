const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, ensureToolsAvailable, getMainApplicationOrThrow } =
    AndroidConfig.Manifest;

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';

// ML Kit has no opt-out, and uploads its usage statistics through these components.
const TRANSPORT_COMPONENTS = [
    { tag: 'service', className: 'backends.TransportBackendDiscovery' },
    { tag: 'service', className: 'scheduling.jobscheduling.JobInfoSchedulerService' },
    {
        tag: 'receiver',
        className: 'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
    },
];

function addRemovalRule(application, { tag, className }) {
    const name = `${TRANSPORT_PACKAGE}.${className}`;
    // A prebuild without --clean starts from the manifest of the previous run.
    const otherElements = (application[tag] ?? []).filter(({ $ }) => $['android:name'] !== name);
    application[tag] = [...otherElements, { $: { 'android:name': name, 'tools:node': 'remove' } }];
}

/** Stops ML Kit and the system web view from sending usage statistics to Google. */
module.exports = function withoutGoogleTelemetry(config) {
    return withAndroidManifest(config, (manifestConfig) => {
        const manifest = ensureToolsAvailable(manifestConfig.modResults);
        const application = getMainApplicationOrThrow(manifest);
        for (const component of TRANSPORT_COMPONENTS) addRemovalRule(application, component);
        addMetaDataItemToMainApplication(
            application,
            'android.webkit.WebView.MetricsOptOut',
            'true',
        );
        return manifestConfig;
    });
};
