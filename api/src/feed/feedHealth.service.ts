import { Injectable } from '@nestjs/common';
import {
    FEED_POLL_INTERVAL_MINUTES,
    MINUTE_MS,
    type FeedHealth,
    type FeedName,
} from '@waypost/common';
import { DataSource } from 'typeorm';

import { Clock } from '../gateway/clock';
import { FeedFetcher } from './feedFetcher';
import { FeedStateEntity } from './interfaces/feedState.entity';

/** Well above the longest request timeout. */
const LOCK_DURATION_MS = MINUTE_MS;
const OVERDUE_INTERVAL_COUNT = 3;

@Injectable()
export class FeedHealthService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly fetcher: FeedFetcher,
        private readonly clock: Clock,
    ) {}

    /** Returns false while another poll of the feed runs; overlapping polls could reorder data. */
    async lockFeed(name: FeedName): Promise<boolean> {
        const now = this.clock.getNow();
        const lockedRows = await this.dataSource.query<unknown[]>(
            `INSERT INTO feed_state (name, locked_until) VALUES ($1, $3)
            ON CONFLICT (name) DO UPDATE SET locked_until = $3
                WHERE feed_state.locked_until IS NULL OR feed_state.locked_until <= $2
            RETURNING name`,
            [name, now, new Date(now.getTime() + LOCK_DURATION_MS)],
        );
        return lockedRows.length > 0;
    }

    /** Also releases the lock. */
    async recordSuccess(name: FeedName, itemCount: number): Promise<void> {
        const now = this.clock.getNow();
        await this.dataSource.manager.update(FeedStateEntity, name, {
            lockedUntil: null,
            lastAttemptAt: now,
            lastSuccessAt: now,
            itemCount,
            consecutiveFailureCount: 0,
            lastError: null,
        });
    }

    /** Also releases the lock. */
    async recordFailure(name: FeedName, lastError: string): Promise<void> {
        await this.dataSource.manager.update(FeedStateEntity, name, {
            lockedUntil: null,
            lastAttemptAt: this.clock.getNow(),
            consecutiveFailureCount: () => 'consecutive_failure_count + 1',
            lastError,
        });
    }

    async getHealth(name: FeedName): Promise<FeedHealth> {
        const state = await this.dataSource.manager.findOneBy(FeedStateEntity, { name });
        return {
            name,
            status: this.getStatus(name, state),
            lastAttemptAt: state?.lastAttemptAt?.toISOString() ?? null,
            lastSuccessAt: state?.lastSuccessAt?.toISOString() ?? null,
            itemCount: state?.itemCount ?? null,
            consecutiveFailureCount: state?.consecutiveFailureCount ?? 0,
            lastError: state?.lastError ?? null,
        };
    }

    private getStatus(name: FeedName, state: FeedStateEntity | null): FeedHealth['status'] {
        if (!this.fetcher.isEnabled(name)) {
            return 'off';
        }
        if (!state?.lastAttemptAt) {
            return 'waiting';
        }
        const ageMs = this.clock.getNow().getTime() - state.lastAttemptAt.getTime();
        if (ageMs > OVERDUE_INTERVAL_COUNT * FEED_POLL_INTERVAL_MINUTES[name] * MINUTE_MS) {
            return 'overdue';
        }
        return state.consecutiveFailureCount > 0 ? 'failing' : 'healthy';
    }
}
