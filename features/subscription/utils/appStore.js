import { Platform } from 'react-native';

const APPLE_APP_STORE = {
    name: 'the App Store',
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
    termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
};

const GOOGLE_PLAY = {
    name: 'Google Play',
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
    termsUrl: 'https://play.google.com/about/play-terms/',
};

/** The store that bills this device. `name` is written for the middle of a sentence. */
export const APP_STORE = Platform.OS === 'android' ? GOOGLE_PLAY : APPLE_APP_STORE;
