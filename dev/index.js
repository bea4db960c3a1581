import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import createApp from '../createApp';
import { createFakeBilling } from './billing.fake';

// Each branch requires its own modules, because the native adapters throw in a browser.
function createDevServices() {
    if (Platform.OS === 'web') {
        return require('./preview/createPreviewServices').createPreviewServices();
    } else {
        const { createNativeServices } = require('../services/native/createNativeServices');
        return { ...createNativeServices(), billing: createFakeBilling() };
    }
}

// The debugger console and browser tests drive the fakes through this global.
globalThis.duskpanel = createDevServices();

registerRootComponent(createApp(globalThis.duskpanel));
