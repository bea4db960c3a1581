import { useEffect, useRef, useState } from 'react';

import useIsForeground from '../../../hooks/useIsForeground';
import useServices from '../../../hooks/useServices';
import { createSerialQueue } from '../../../utils/serialQueue';

/** Applies the chosen brightness in the foreground, and restores the system's level otherwise. */
export default function useManagedBrightness({ managedBrightness, brightness: level }) {
    const { brightness, debugLog } = useServices();
    const isManaging = useIsForeground() && managedBrightness;
    // Out of order, a read could take the managed level for the system's.
    const [enqueueCall] = useState(() => {
        const enqueue = createSerialQueue();
        return (call) =>
            void enqueue(call).catch((error) => debugLog.logError('Brightness', error));
    });
    const systemLevelRef = useRef(null);

    useEffect(() => {
        if (!isManaging) return;
        enqueueCall(async () => {
            systemLevelRef.current ??= await brightness.getLevel();
            await brightness.setLevel(level);
        });
    }, [brightness, enqueueCall, isManaging, level]);

    useEffect(() => {
        if (!isManaging) return undefined;
        return () =>
            enqueueCall(async () => {
                if (systemLevelRef.current === null) return;
                await brightness.restoreLevel(systemLevelRef.current);
                systemLevelRef.current = null;
            });
    }, [brightness, enqueueCall, isManaging]);
}
