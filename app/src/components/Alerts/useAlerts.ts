import type { Alert, AlertsResponse } from '@waypost/common';

import { listActiveAlerts, listEndedAlerts } from '../../domain/alerts';
import { useServices } from '../../providers/ServicesProvider';
import type { Resource } from '../../providers/useCollection';
import { useNow } from '../../providers/useNow';
import { useAppSelector } from '../../store/useAppSelector';

interface Alerts extends Resource<AlertsResponse> {
    activeAlerts: Alert[];
    endedAlerts: Alert[];
    nowMs: number;
}

export function useAlerts(): Alerts {
    const { alerts } = useServices();
    const resourceState = useAppSelector((state) => state.alerts);
    const followedCountryCodes = useAppSelector((state) => state.settings.followedCountryCodes);
    const nowMs = useNow();
    const items = resourceState.data?.items ?? [];
    return {
        ...resourceState,
        refresh: () => alerts.refresh(),
        activeAlerts: listActiveAlerts(items, followedCountryCodes, nowMs),
        endedAlerts: listEndedAlerts(items, nowMs),
        nowMs,
    };
}
