import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { createAuthBridge } from '../services/authBridge';
import { addExternalAuthParameter, buildBridgeScript } from '../utils/bridgeScripts';
import { getLinkedServerUrl } from '../utils/credentialRef';
import useCredentialStore from './useCredentialStore';

/**
 * Signs one mounted web view in to Home Assistant, and does nothing for a dashboard that is not
 * linked to a credential. `onFailure` reports a page with no working connection to its server.
 */
export default function useAuthBridge({ dashboard, injectScript, reloadPage, onFailure }) {
    const credentialStore = useCredentialStore();
    const [nonce] = useState(() => randomUUID());
    const bridgeRef = useRef(null);
    const serverUrl = getLinkedServerUrl(dashboard);

    const handleInjection = useEffectEvent(injectScript);
    const handleReload = useEffectEvent(reloadPage);
    const handleFailure = useEffectEvent(onFailure);

    useEffect(() => {
        if (serverUrl === null) return undefined;
        const bridge = createAuthBridge({
            serverUrl,
            nonce,
            credentialStore,
            injectScript: (script) => handleInjection(script),
            reloadPage: () => handleReload(),
            onFailure: () => handleFailure(),
        });
        bridgeRef.current = bridge;
        return () => {
            bridge.stop();
            bridgeRef.current = null;
        };
    }, [credentialStore, nonce, serverUrl]);

    return {
        url: serverUrl ? addExternalAuthParameter(dashboard.url) : dashboard.url,
        documentStartScript: serverUrl ? buildBridgeScript(serverUrl, nonce) : '',
        handleMessage: (nativeEvent) => bridgeRef.current?.handleMessage(nativeEvent),
        handleDocumentReady: (url) => bridgeRef.current?.handleDocumentReady(url),
    };
}
