import { useEffect, useState } from 'react';

import useServices from '../../../hooks/useServices';
import useEffectiveConfig from '../../subscription/hooks/useEffectiveConfig';
import { KioskStoreContext } from '../hooks/useKioskStore';
import useManagedBrightness from '../hooks/useManagedBrightness';
import { createKioskStore } from '../services/kioskStore';

/** Holds what outlives the Kiosk screen: its store, and the managed brightness. */
export default function KioskProvider({ children }) {
    const services = useServices();
    const [store] = useState(() => createKioskStore(services));
    const { dashboards, settings } = useEffectiveConfig();

    useManagedBrightness(settings);
    useEffect(() => {
        store.setState({ unlockedDashboardIds: dashboards.map((dashboard) => dashboard.id) });
    }, [store, dashboards]);

    return <KioskStoreContext value={store}>{children}</KioskStoreContext>;
}
