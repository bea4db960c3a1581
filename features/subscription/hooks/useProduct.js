import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import useServices from '../../../hooks/useServices';
import { createQueryClient } from '../../../services/queryClient';
import { LOG_SOURCE } from '../services/entitlementStore';

export const PRODUCT_TIMEOUT_MS = 15_000;

function fetchProduct(billing) {
    return new Promise((resolve, reject) => {
        const timeout = setTimeout(
            () => reject(new Error(`getProduct timed out after ${PRODUCT_TIMEOUT_MS} ms`)),
            PRODUCT_TIMEOUT_MS,
        );
        billing
            .getProduct()
            .then(resolve, reject)
            .finally(() => clearTimeout(timeout));
    });
}

/** Queries the localized price. Each mount has its own cache, so a stale price is never shown. */
export default function useProduct() {
    const { billing, debugLog } = useServices();
    const [queryClient] = useState(() => createQueryClient({ gcTime: 0 }));

    async function queryProduct() {
        try {
            return await fetchProduct(billing);
        } catch (error) {
            debugLog.logError(LOG_SOURCE, error);
            throw error;
        }
    }

    return useQuery({ queryKey: ['product'], queryFn: queryProduct }, queryClient);
}
