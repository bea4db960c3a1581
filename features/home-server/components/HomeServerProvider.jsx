import { createContext, useEffect, useState } from 'react';

import useServices from '../../../hooks/useServices';
import { createCredentialStore } from '../services/credentialStore';

export const CredentialStoreContext = createContext(null);

/** Keeps every Home Assistant dashboard signed in, whichever screen is showing. */
export default function HomeServerProvider({ children }) {
    const services = useServices();
    const [credentialStore] = useState(() => createCredentialStore(services));

    useEffect(() => credentialStore.startRefreshing(), [credentialStore]);

    return <CredentialStoreContext value={credentialStore}>{children}</CredentialStoreContext>;
}
