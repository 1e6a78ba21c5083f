import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import {
    audienceSchema,
    managedAlertListSchema,
    managedAlertSchema,
    type ManagedAlert,
    type PublishAlertRequest,
    type UpdateAlertRequest,
} from '@waypost/common';

import { requestJson } from './apiClient';
import { queryClient } from './queryClient';

const REFRESH_INTERVAL_MS = 15_000;
const DELIVERY_REFRESH_INTERVAL_MS = 1000;

function getAlertPath(id: string): string {
    return `/staff/alerts/${encodeURIComponent(id)}`;
}

export const alertListQuery = queryOptions({
    queryKey: ['alerts'],
    queryFn: () => requestJson('/staff/alerts', managedAlertListSchema),
    refetchInterval: REFRESH_INTERVAL_MS,
});

export const audienceQuery = queryOptions({
    queryKey: ['audience'],
    queryFn: () => requestJson('/staff/audience', audienceSchema),
    refetchInterval: REFRESH_INTERVAL_MS,
});

export function createAlertQuery(id: string): UseQueryOptions<ManagedAlert> {
    return {
        queryKey: ['alerts', id],
        queryFn: () => requestJson(getAlertPath(id), managedAlertSchema),
        refetchInterval: ({ state }) =>
            state.data?.deliveries.some((delivery) => delivery.pendingCount > 0)
                ? DELIVERY_REFRESH_INTERVAL_MS
                : REFRESH_INTERVAL_MS,
    };
}

/** Refreshes the alert queries after a refusal too, since a conflict means that they are stale. */
async function changeAlert(
    path: string,
    method: 'POST' | 'PUT',
    body: unknown,
): Promise<ManagedAlert> {
    try {
        const alert = await requestJson(path, managedAlertSchema, { method, body });
        queryClient.setQueryData(['alerts', alert.id], alert);
        return alert;
    } finally {
        void queryClient.invalidateQueries({ queryKey: ['alerts'] });
    }
}

export function publishAlert(request: PublishAlertRequest): Promise<ManagedAlert> {
    return changeAlert('/staff/alerts', 'POST', request);
}

export function updateAlert(id: string, request: UpdateAlertRequest): Promise<ManagedAlert> {
    return changeAlert(getAlertPath(id), 'PUT', request);
}

export function withdrawAlert({ id, version }: ManagedAlert): Promise<ManagedAlert> {
    return changeAlert(`${getAlertPath(id)}/withdrawal`, 'POST', { version });
}
