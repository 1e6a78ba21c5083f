import { Mutex } from 'async-mutex';
import type { i18n as I18n } from 'i18next';

import type { Fix } from '../../domain/fix';
import type { Gateways } from '../../gateways/gateways';

/**
 * The interval in milliseconds at which a consumer needs fixes, or null when it needs none.
 * A consumer that cannot read its stored state declares `unknown`: updates that already run
 * continue and reach it, but none start.
 */
export type FixDemand = number | null | 'unknown';

/** Gets fixes in time order, possibly none and possibly faster than requested. Calls can overlap. */
export type FixHandler = (fixes: readonly Fix[]) => Promise<void>;

export interface FixConsumer {
    /** Starts, changes or stops the shared updates. Never rejects. */
    setDemand(demand: FixDemand): Promise<void>;
}

export type BackgroundUpdatesDependencies = Pick<Gateways, 'lifecycle' | 'location'> & {
    i18n: I18n;
};

/** Shares the one background location task among its consumers. */
export class BackgroundUpdates {
    private readonly demands = new Map<FixHandler, FixDemand>();
    private readonly mutex = new Mutex();
    private isEnabled = false;
    /** What this process last set up; undefined when the system's state is not known. */
    private appliedIntervalMs: number | null | undefined;

    constructor(
        private readonly dependencies: BackgroundUpdatesDependencies,
        private readonly onFailureChange: (hasFailed: boolean) => void,
    ) {}

    registerConsumer(handleFixes: FixHandler): FixConsumer {
        return {
            setDemand: (demand) => {
                this.demands.set(handleFixes, demand);
                return this.applyDemands();
            },
        };
    }

    /** A registered task may have lost its foreground service, so this always starts it again. */
    async restart(): Promise<void> {
        await this.mutex.runExclusive(() => {
            this.isEnabled = true;
            this.appliedIntervalMs = undefined;
        });
        await this.applyDemands();
    }

    /** Consumers run concurrently, so a slow or failing one does not affect the others. */
    async deliverFixes(fixes: readonly Fix[]): Promise<void> {
        await Promise.all(
            [...this.demands]
                .filter(([, demand]) => demand !== null)
                .map(async ([handleFixes]) => {
                    try {
                        await handleFixes(fixes);
                    } catch (error) {
                        console.error(error);
                    }
                }),
        );
    }

    private applyDemands(): Promise<void> {
        return this.mutex.runExclusive(async () => {
            const demands = [...this.demands.values()];
            const intervalsMs = demands.filter((demand) => typeof demand === 'number');
            const intervalMs = intervalsMs.length > 0 ? Math.min(...intervalsMs) : null;
            const isDeferred =
                intervalMs === null
                    ? demands.includes('unknown')
                    : !this.dependencies.lifecycle.isInForeground();
            if (!this.isEnabled || isDeferred || intervalMs === this.appliedIntervalMs) {
                return;
            }
            try {
                await this.applyInterval(intervalMs);
                this.appliedIntervalMs = intervalMs;
                this.onFailureChange(false);
            } catch {
                this.appliedIntervalMs = undefined;
                this.onFailureChange(intervalMs !== null);
            }
        });
    }

    private applyInterval(intervalMs: number | null): Promise<void> {
        const { i18n, location } = this.dependencies;
        return intervalMs === null
            ? location.stopUpdates()
            : location.startUpdates({
                  intervalMs,
                  notificationTitle: i18n.t('location:service.title'),
                  notificationBody: i18n.t('location:service.body'),
              });
    }
}
