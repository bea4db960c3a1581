import { useEffect } from 'react';

import useServices from '../../../hooks/useServices';

export default function useKeepAwake(isEnabled) {
    const { debugLog, keepAwake } = useServices();

    useEffect(() => {
        if (!isEnabled) return undefined;
        function setIsActive(isActive) {
            keepAwake
                .setIsActive(isActive)
                .catch((error) => debugLog.logError('Keep awake', error));
        }
        setIsActive(true);
        return () => setIsActive(false);
    }, [debugLog, isEnabled, keepAwake]);
}
