import { QueryClient } from '@tanstack/react-query';

/**
 * Requests are never paused, because a server is often on a network without internet. They are
 * never retried, because Home Assistant counts each failed login toward an IP ban, and each connect
 * of the hub's socket refetches its queries.
 */
export function createQueryClient(queryDefaults) {
    return new QueryClient({
        defaultOptions: {
            queries: { networkMode: 'always', retry: false, ...queryDefaults },
            mutations: { networkMode: 'always', gcTime: 0 },
        },
    });
}
