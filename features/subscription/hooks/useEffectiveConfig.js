import { useMemo } from 'react';

import useConfig from '../../../hooks/useConfig';
import { getEffectiveConfig } from '../../../utils/effectiveConfig';
import useIsPro from './useIsPro';

/** Returns the configuration with the subscription tier applied. */
export default function useEffectiveConfig() {
    const config = useConfig();
    const isPro = useIsPro();
    return useMemo(() => getEffectiveConfig(config, isPro), [config, isPro]);
}
