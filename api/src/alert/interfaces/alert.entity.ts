import type { AlertDraft, AlertFeedName, ManagedAlert, StoredAlert } from '@waypost/common';
import { Column, Entity, PrimaryColumn } from 'typeorm';

import type { FeedAlert } from './feedAlert.interface';

@Entity('alert')
export class AlertEntity {
    @PrimaryColumn('text')
    id!: string;

    @Column('jsonb')
    content!: AlertDraft;

    @Column('integer')
    version!: number;

    @Column('timestamptz', { name: 'issued_at' })
    issuedAt!: Date;

    @Column('timestamptz', { name: 'withdrawn_at', nullable: true })
    withdrawnAt!: Date | null;

    /** The earlier of the withdrawal and the expiry; null if the alert has neither. */
    @Column('timestamptz', { name: 'ends_at', nullable: true })
    endsAt!: Date | null;

    /** The `updatedAt` of version 1. */
    @Column('timestamptz', { name: 'created_at' })
    createdAt!: Date;

    /** Increases in commit order across all alerts, so it serves as the sync cursor. */
    @Column('timestamptz', { name: 'updated_at' })
    updatedAt!: Date;

    @Column('text', { name: 'feed_name', nullable: true })
    feedName!: AlertFeedName | null;

    /** The alert as its feed last listed it; null once the feed has stopped listing it. */
    @Column('jsonb', { name: 'feed_alert', nullable: true })
    feedAlert!: FeedAlert | null;

    @Column('text', { name: 'edit_status', nullable: true })
    editStatus!: ManagedAlert['editStatus'];

    @Column('boolean', { name: 'is_sample' })
    isSample!: boolean;
}

/** The fields that a change sets; `AlertWriter` derives the others. */
export type AlertRevision = Omit<AlertEntity, 'version' | 'endsAt' | 'createdAt' | 'updatedAt'>;

export function toStoredAlert(entity: AlertEntity): StoredAlert {
    return {
        id: entity.id,
        ...entity.content,
        version: entity.version,
        issuedAt: entity.issuedAt.toISOString(),
        updatedAt: entity.updatedAt.toISOString(),
        withdrawnAt: entity.withdrawnAt?.toISOString() ?? null,
        ...(entity.isSample && { isSample: true }),
    };
}
