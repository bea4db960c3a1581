import { useEffect, useState } from 'react';

import useServices from '../../../hooks/useServices';

/** Reads a dashboard's Basic login from the keychain, as the web view's `basicAuthCredential`. */
export default function useBasicAuthCredential({ basicLoginRef, url }) {
    const { basicLogins, debugLog } = useServices();
    const [result, setResult] = useState({ isLoading: basicLoginRef !== null });

    useEffect(() => {
        if (basicLoginRef === null) return;
        basicLogins
            .readLogin({ basicLoginRef, url })
            .then((login) => (login ? { ...login, host: new URL(url).hostname } : undefined))
            .catch((error) => void debugLog.logError('Storage', error))
            .then((credential) => setResult({ isLoading: false, credential }));
    }, [basicLoginRef, basicLogins, debugLog, url]);

    return result;
}
