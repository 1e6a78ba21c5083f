import { Injectable } from '@nestjs/common';
import type { AuditDetails } from '@waypost/common';
import { DataSource, type EntityManager } from 'typeorm';

import { Clock } from '../gateway/clock';
import { AuditEntryEntity } from './interfaces/auditEntry.entity';

/** Null for the command line and for background jobs. */
export type Actor = { email: string } | null;

export interface AuditEvent {
    actor: Actor;
    /** `<area>.<verb>`, such as `account.create`. */
    action: string;
    target?: string;
    details?: AuditDetails;
    phoneHash?: Buffer;
}

@Injectable()
export class AuditService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly clock: Clock,
    ) {}

    /** With a transaction's `manager`, the entry commits together with the audited change. */
    async recordEvent(
        { actor, details = {}, ...event }: AuditEvent,
        manager: EntityManager = this.dataSource.manager,
    ): Promise<void> {
        await manager.insert(AuditEntryEntity, {
            ...event,
            details,
            actorEmail: actor?.email ?? null,
            occurredAt: this.clock.getNow(),
        });
    }
}
