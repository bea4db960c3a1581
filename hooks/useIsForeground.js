import { useSyncExternalStore } from 'react';

import useServices from './useServices';

export default function useIsForeground() {
    const { appLifecycle } = useServices();
    return useSyncExternalStore(appLifecycle.onChange, appLifecycle.getIsForeground);
}
