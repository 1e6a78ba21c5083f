import {
    keepPreviousData,
    queryOptions,
    useQuery,
    type UseQueryResult,
} from '@tanstack/react-query';
import {
    collectionOverviewSchema,
    editableItemSchema,
    EDITING_PATHS,
    itemPageSchema,
    type CollectionName,
    type ItemQuery,
} from '@waypost/common';
import type { z } from 'zod';

import { requestJson } from './apiClient';
import { PUBLISHED_QUERY_KEY } from './content.api';
import { queryClient } from './queryClient';

const EDITING_QUERY_KEY = ['editing'];

/** An item of any collection with its version. */
export type VersionedItem = z.infer<typeof editableItemSchema>;

export const overviewQuery = queryOptions({
    queryKey: [...EDITING_QUERY_KEY, 'overview'],
    queryFn: () => requestJson(EDITING_PATHS.collections, collectionOverviewSchema),
});

/** Keeps the previous page on screen while another page or search loads. */
export function useItemPage(
    name: CollectionName,
    query: Partial<ItemQuery>,
): UseQueryResult<z.infer<typeof itemPageSchema>> {
    return useQuery({
        queryKey: [...EDITING_QUERY_KEY, name, query],
        queryFn: () => requestJson(EDITING_PATHS.getItemsPath(name), itemPageSchema, { query }),
        placeholderData: keepPreviousData,
    });
}

export function fetchItem(name: CollectionName, id: string): Promise<VersionedItem> {
    return requestJson(EDITING_PATHS.getItemPath(name, id), editableItemSchema);
}

/** Call after any change to a collection. Lists that are not on screen load afresh next time. */
export async function invalidateContent(): Promise<void> {
    queryClient.removeQueries({ queryKey: EDITING_QUERY_KEY, type: 'inactive' });
    void queryClient.invalidateQueries({ queryKey: PUBLISHED_QUERY_KEY });
    await queryClient.invalidateQueries({ queryKey: EDITING_QUERY_KEY });
}
