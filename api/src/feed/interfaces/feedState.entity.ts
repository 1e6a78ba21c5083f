import type { FeedName } from '@waypost/common';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('feed_state')
export class FeedStateEntity {
    @PrimaryColumn('text')
    name!: FeedName;

    /** Set while a poll runs. It lapses if the polling process is killed. */
    @Column('timestamptz', { name: 'locked_until', nullable: true })
    lockedUntil!: Date | null;

    @Column('timestamptz', { name: 'last_attempt_at', nullable: true })
    lastAttemptAt!: Date | null;

    @Column('timestamptz', { name: 'last_success_at', nullable: true })
    lastSuccessAt!: Date | null;

    @Column('integer', { name: 'item_count', nullable: true })
    itemCount!: number | null;

    @Column('integer', { name: 'consecutive_failure_count' })
    consecutiveFailureCount!: number;

    @Column('text', { name: 'last_error', nullable: true })
    lastError!: string | null;
}
