import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { ApiError, hasStatus } from './apiClient';
import { sessionQuery } from './session.api';

function expireSessionIfUnauthorized(error: Error): void {
    if (hasStatus(error, 401)) {
        queryClient.setQueryData(
            sessionQuery.queryKey,
            (session) => session && { ...session, isExpired: true },
        );
    }
}

function shouldRetry(failureCount: number, error: Error): boolean {
    const isRefusal = error instanceof ApiError && error.problem !== null;
    return failureCount < 1 && !isRefusal;
}

export const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: expireSessionIfUnauthorized }),
    mutationCache: new MutationCache({ onError: expireSessionIfUnauthorized }),
    // The default network mode pauses requests while offline, which would hide the failure.
    defaultOptions: {
        queries: { networkMode: 'always', refetchOnReconnect: true, retry: shouldRetry },
        mutations: { networkMode: 'always' },
    },
});
