import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import useServices from '../../../hooks/useServices';
import { APP_STORE } from '../utils/appStore';

export default function useStoreLinks() {
    const { toasts } = useServices();

    // A wall tablet may have its browser or store app removed.
    function openLink(openUrl, url) {
        openUrl(url).catch(() =>
            toasts.showToast(`Couldn’t open ${url}. Try it on another device.`, 'error'),
        );
    }

    return {
        // The system hands this address to the store's own app, where the owner is signed in.
        openSubscriptions: () => openLink(openURL, APP_STORE.subscriptionsUrl),
        openTerms: () => openLink(openBrowserAsync, APP_STORE.termsUrl),
    };
}
