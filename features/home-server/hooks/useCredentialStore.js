import { use } from 'react';

import { CredentialStoreContext } from '../components/HomeServerProvider';

export default function useCredentialStore() {
    return use(CredentialStoreContext);
}
