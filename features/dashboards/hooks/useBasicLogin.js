import { useEffect, useState } from 'react';

import useServices from '../../../hooks/useServices';

/**
 * Reads a dashboard's Basic login from the keychain. Returns `{ username, password }`, null when
 * there is none, and undefined while reading or after a failed read.
 */
export default function useBasicLogin({ basicLoginRef, url } = {}) {
    const { basicLogins, debugLog } = useServices();
    const [result, setResult] = useState(null);

    useEffect(() => {
        if (!basicLoginRef) return undefined;
        let isCurrent = true;
        basicLogins
            .readLogin({ basicLoginRef, url })
            .then((login) => isCurrent && setResult({ basicLoginRef, url, login }))
            .catch((error) => debugLog.logError('Storage', error));
        return () => {
            isCurrent = false;
        };
    }, [basicLogins, debugLog, basicLoginRef, url]);

    if (!basicLoginRef) return null;
    return result?.basicLoginRef === basicLoginRef && result.url === url ? result.login : undefined;
}
