import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
    createCollectionResponseSchema,
    MINUTE_MS,
    type CollectionName,
    type CollectionResponse,
} from '@waypost/common';

import { requestJson } from './apiClient';

const RETRY_INTERVAL_MS = 15_000;

export const PUBLISHED_QUERY_KEY = ['published'];

/** A collection as the app receives it, in English. */
export function usePublishedCollection<Name extends CollectionName>(
    name: Name,
    isEnabled = true,
): UseQueryResult<CollectionResponse<Name>> {
    return useQuery({
        queryKey: [...PUBLISHED_QUERY_KEY, name],
        queryFn: () => requestJson(`/${name}`, createCollectionResponseSchema(name)),
        enabled: isEnabled,
        staleTime: 10 * MINUTE_MS,
        refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
    });
}
