import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import useOwnerApi from './useOwnerApi';

const PAGE_SIZE = 20;

const flattenPages = ({ pages }) => pages.flatMap((page) => page.items);

/** Like `useOwnerQuery`, for `fetchPage(ownerApi, { cursor, limit })`. `data` lists all items. */
export default function usePagedOwnerQuery(queryKey, fetchPage, firstPageSize = PAGE_SIZE) {
    const ownerApi = useOwnerApi();
    const isFocused = useIsFocused();
    return useInfiniteQuery({
        queryKey,
        queryFn: ({ pageParam }) => fetchPage(ownerApi, pageParam),
        initialPageParam: { limit: firstPageSize },
        getNextPageParam: ({ nextCursor }) =>
            nextCursor && { cursor: nextCursor, limit: PAGE_SIZE },
        select: flattenPages,
        subscribed: isFocused,
    });
}
