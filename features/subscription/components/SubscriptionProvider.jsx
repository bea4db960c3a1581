import { createContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import useServices from '../../../hooks/useServices';
import { createEntitlementStore } from '../services/entitlementStore';

export const EntitlementContext = createContext(null);

/** Renders `children` once the cached entitlement is read. It never waits for the app store. */
export default function SubscriptionProvider({ children }) {
    const services = useServices();
    const [entitlementStore] = useState(() => createEntitlementStore(services));
    const isCacheLoaded = useStore(entitlementStore, (state) => state.isCacheLoaded);

    useEffect(() => {
        entitlementStore.loadCache();
    }, [entitlementStore]);

    useEffect(
        () => (isCacheLoaded ? entitlementStore.startMonitoring() : undefined),
        [entitlementStore, isCacheLoaded],
    );

    if (!isCacheLoaded) return null;
    return <EntitlementContext value={entitlementStore}>{children}</EntitlementContext>;
}
