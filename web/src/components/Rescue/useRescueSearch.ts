import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { rescueSearchResponseSchema, type RescueSearchRequest } from '@waypost/common';

import { hasStatus, requestJson } from '../../api/apiClient';
import { mergeRefresh, type RescueResult } from '../../domain/rescue';

export const REFRESH_INTERVAL_MS = 15_000;

export interface RescueSearch {
    request: RescueSearchRequest;
    /** Distinguishes two searches for one number, so that each is audited as a search. */
    submittedAtMs: number;
}

export function useRescueSearch(search: RescueSearch): UseQueryResult<RescueResult> {
    return useQuery({
        queryKey: ['rescue', search],
        queryFn: async ({ client, queryKey }) => {
            const previous = client.getQueryData<RescueResult>(queryKey);
            const response = await requestJson('/rescue/searches', rescueSearchResponseSchema, {
                method: 'POST',
                body: { ...search.request, isRefresh: previous !== undefined },
            });
            return mergeRefresh(previous, response);
        },
        refetchInterval: ({ state }) => (hasStatus(state.error, 401) ? false : REFRESH_INTERVAL_MS),
        retry: false,
        gcTime: 0,
    });
}
