import {
    SCREEN_EVENT_NAMES,
    type CountReport,
    type DailyCount,
    type EventName,
} from '@waypost/common';
import { Mutex } from 'async-mutex';

import { incrementCount, selectRecentCounts } from '../../domain/analytics/dailyCounts';
import { ObservableValue } from '../../domain/observableValue';
import { HOUR_MS } from '../../domain/time';
import type { Gateways } from '../../gateways/gateways';
import { UNSENT_COUNTS_FORMAT } from '../../storage/analytics.storage';
import { StoredValue } from '../../storage/storedValue';
import type { ApiClient } from '../apiClient';
import type { SettingsService } from '../settings.service';
import { watchEvents, type EventSources } from './watchEvents';

export const REPORT_INTERVAL_MS = HOUR_MS;

export interface AnalyticsState {
    /** On the monotonic clock; null until this launch has delivered a report. */
    reportedAtMs: number | null;
}

type AnalyticsDependencies = EventSources &
    Pick<Gateways, 'clock' | 'config' | 'keyValueStorage' | 'lifecycle'> & {
        apiClient: ApiClient;
        settings: SettingsService;
    };

/** Counts events by day, and reports them when the app opens. It never fails its caller. */
export class AnalyticsService {
    readonly state = new ObservableValue<AnalyticsState>({ reportedAtMs: null });
    private readonly storedCounts: StoredValue<DailyCount[]>;
    private readonly mutex = new Mutex();

    constructor(private readonly dependencies: AnalyticsDependencies) {
        this.storedCounts = new StoredValue(dependencies.keyValueStorage, UNSENT_COUNTS_FORMAT);
        // Events wait for `initialize`, because until then the user's choice has not been read.
        void this.mutex.acquire();
    }

    /** Call after the other services have restored their states, which are not events. */
    async initialize(): Promise<void> {
        const { lifecycle, settings } = this.dependencies;
        this.mutex.release();
        watchEvents(this.dependencies, (name) => this.countEvent(name));
        settings.state.subscribe(() => this.discardCountsIfDisabled());
        lifecycle.onForegroundChange(() => this.handleForegroundChange());
        this.discardCountsIfDisabled();
        this.handleForegroundChange();
    }

    countEvent(name: EventName): void {
        this.enqueueTask(async () => {
            if (this.isEnabled()) {
                const counts = (await this.storedCounts.read()) ?? [];
                const nowMs = this.dependencies.clock.getTimeMs();
                await this.storedCounts.write(incrementCount(counts, name, nowMs));
            }
        });
    }

    countScreenView(routeName: string): void {
        const name = SCREEN_EVENT_NAMES.find((candidate) => candidate === `screen.${routeName}`);
        if (name) {
            this.countEvent(name);
        }
    }

    private isEnabled(): boolean {
        return this.dependencies.settings.state.get().isAnalyticsEnabled;
    }

    /** A storage error costs only counts, so it is ignored. */
    private enqueueTask(task: () => Promise<void>): void {
        this.mutex.runExclusive(task).catch(() => undefined);
    }

    private discardCountsIfDisabled(): void {
        if (!this.isEnabled()) {
            this.enqueueTask(() => this.storedCounts.remove());
        }
    }

    private handleForegroundChange(): void {
        if (this.dependencies.lifecycle.isInForeground()) {
            this.enqueueTask(() => this.reportCounts());
            this.countEvent('app.open');
        }
    }

    private async reportCounts(): Promise<void> {
        const { apiClient, clock, config } = this.dependencies;
        const { reportedAtMs } = this.state.get();
        if (reportedAtMs !== null && clock.getMonotonicMs() - reportedAtMs < REPORT_INTERVAL_MS) {
            return;
        }
        const counts = selectRecentCounts(
            (await this.storedCounts.read()) ?? [],
            clock.getTimeMs(),
        );
        if (counts.length === 0 || !this.isEnabled()) {
            return;
        }
        const body: CountReport = {
            appVersion: config.appVersion,
            platform: config.platform,
            counts,
        };
        const result = await apiClient.sendRequest({
            method: 'POST',
            path: '/analytics/counts',
            body,
        });
        // The API would refuse an invalid report again.
        const isInvalid = result.kind === 'problem' && result.problem.status === 400;
        if (result.kind === 'success' || isInvalid) {
            this.state.update({ reportedAtMs: clock.getMonotonicMs() });
            await this.storedCounts.remove();
        }
    }
}
