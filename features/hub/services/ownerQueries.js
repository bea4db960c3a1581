import { QueryClient } from '@tanstack/react-query';

export const QUERY_KEYS = {
    panels: ['panels'],
    activity: ['activity'],
    backups: ['backups'],
    backupFile: ['backupFile'],
    apiTokens: ['apiTokens'],
};

export function createOwnerQueryClient() {
    return new QueryClient({
        // A hub is often on a network without internet. Each socket connect retries the queries.
        defaultOptions: {
            queries: { networkMode: 'always', retry: false },
            mutations: { networkMode: 'always', gcTime: 0 },
        },
    });
}
