import { useState } from 'react';

import { createOwnerApi } from '../services/hubApi';
import useHub from './useHub';

/** Returns the signed-in owner's API. Its callers are unmounted when that session ends. */
export default function useOwnerApi() {
    const { hubStore } = useHub();
    const [ownerApi] = useState(() => createOwnerApi(hubStore.getAccess('session')));
    return ownerApi;
}
