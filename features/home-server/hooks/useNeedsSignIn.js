import { useStore } from 'zustand';

import { getLinkedServerUrl } from '../utils/credentialRef';
import useCredentialStore from './useCredentialStore';

/** Returns whether the dashboard's credential is known to be missing, invalid or another origin's. */
export default function useNeedsSignIn(dashboard) {
    return useStore(useCredentialStore(), (statuses) => {
        if (!dashboard?.credentialRef) return false;
        const serverUrl = getLinkedServerUrl(dashboard);
        return serverUrl === null || statuses[serverUrl] === 'signedOut';
    });
}
