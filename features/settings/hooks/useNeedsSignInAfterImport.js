import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import useServices from '../../../hooks/useServices';
import useCredentialStore from '../../home-server/hooks/useCredentialStore';
import { getLinkedServerUrl } from '../../home-server/utils/credentialRef';

/**
 * Returns whether a dashboard that is not saved yet refers to a secret that this keychain lacks.
 * `useNeedsSignIn` cannot tell, because it knows only the servers of saved dashboards.
 */
export default function useNeedsSignInAfterImport(dashboard, hasAddressLogin) {
    const { basicLoginRef, credentialRef, url } = dashboard;
    const { basicLogins } = useServices();
    const [isLoginMissing, setIsLoginMissing] = useState(false);
    const serverStatus = useStore(
        useCredentialStore(),
        (statuses) => statuses[getLinkedServerUrl(dashboard)],
    );

    useEffect(() => {
        basicLogins.readLogin({ basicLoginRef, url }).then(
            (login) => setIsLoginMissing(basicLoginRef !== null && login === null),
            () => setIsLoginMissing(true),
        );
    }, [basicLoginRef, basicLogins, url]);

    const isCredentialMissing = credentialRef !== null && serverStatus !== 'signedIn';
    return isCredentialMissing || (isLoginMissing && !hasAddressLogin);
}
