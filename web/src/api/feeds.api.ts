import { queryOptions } from '@tanstack/react-query';
import {
    feedHealthListSchema,
    feedHealthSchema,
    type FeedHealth,
    type FeedName,
} from '@waypost/common';

import { requestJson } from './apiClient';
import { queryClient } from './queryClient';

export const feedHealthQuery = queryOptions({
    queryKey: ['feeds'],
    queryFn: () => requestJson('/staff/feeds', feedHealthListSchema),
    refetchInterval: 15_000,
});

export async function pollFeed(name: FeedName): Promise<FeedHealth> {
    const path = `/staff/feeds/${name}/polls`;
    const health = await requestJson(path, feedHealthSchema, { method: 'POST' });
    await queryClient.invalidateQueries({ queryKey: feedHealthQuery.queryKey });
    return health;
}
