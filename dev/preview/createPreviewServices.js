import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeServices } from '../createFakeServices';
import { browserFiles } from './browserFiles';
import IframeWebView from './IframeWebView';

const sessionKeychain = {
    getItem: async (key) => sessionStorage.getItem(key),
    setItem: async (key, value) => sessionStorage.setItem(key, value),
    removeItem: async (key) => sessionStorage.removeItem(key),
};

/** Browser tests set `duskpanelFakeOptions` before the app starts. */
export function createPreviewServices() {
    return {
        ...createFakeServices(globalThis.duskpanelFakeOptions),
        files: browserFiles,
        secureStorage: sessionKeychain,
        storage: AsyncStorage,
        WebView: IframeWebView,
    };
}
