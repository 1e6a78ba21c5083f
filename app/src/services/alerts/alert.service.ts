import { alertsResponseSchema, type AlertsResponse } from '@waypost/common';

import { mergeAlerts } from '../../domain/alerts';
import type { ObservableValue } from '../../domain/observableValue';
import { SECOND_MS } from '../../domain/time';
import type { Gateways } from '../../gateways/gateways';
import type { CachedResource, ResourceState } from '../content/cachedResource';
import type { ContentService } from '../content/content.service';
import { pollInForeground } from '../pollInForeground';
import type { SettingsService } from '../settings.service';

/** A withdrawal sends no push, and the user may have switched a topic off. */
export const ALERT_POLL_INTERVAL_MS = 30 * SECOND_MS;

type AlertDependencies = Pick<Gateways, 'clock' | 'lifecycle'> & {
    content: ContentService;
    settings: SettingsService;
};

export class AlertService {
    readonly state: ObservableValue<ResourceState<AlertsResponse>>;
    private readonly resource: CachedResource<AlertsResponse>;

    constructor(private readonly dependencies: AlertDependencies) {
        this.resource = dependencies.content.createResource({
            name: 'alerts',
            schema: alertsResponseSchema,
            isLarge: false,
            getPath: () => `/alerts?lang=${dependencies.settings.state.get().language}`,
            incremental: {
                getQuery: ({ updatedAt }) => `&since=${encodeURIComponent(updatedAt)}`,
                merge: mergeAlerts,
            },
        });
        this.state = this.resource.state;
    }

    async initialize(): Promise<void> {
        pollInForeground(this.dependencies, () => void this.refresh(), ALERT_POLL_INTERVAL_MS);
        await this.resource.load();
    }

    refresh(): Promise<void> {
        return this.resource.refresh();
    }
}
