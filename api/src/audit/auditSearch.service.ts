import { Injectable } from '@nestjs/common';
import type { AuditEntry, AuditPage } from '@waypost/common';
import { DataSource } from 'typeorm';

import { KeyService } from '../key/key.service';
import { PHONE_KEY_PURPOSE } from './auditedPhone';
import type { AuditSearchDto } from './interfaces/audit.dto';
import { AuditEntryEntity } from './interfaces/auditEntry.entity';

function toAuditEntry({ id, occurredAt, phoneHash, ...entity }: AuditEntryEntity): AuditEntry {
    return { ...entity, id: Number(id), occurredAt: occurredAt.toISOString() };
}

@Injectable()
export class AuditSearchService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly keyService: KeyService,
    ) {}

    async searchEntries({ limit, phone, ...filter }: AuditSearchDto): Promise<AuditPage> {
        const phoneHash = phone && this.keyService.hashValue(PHONE_KEY_PURPOSE, phone);
        const parameters = { ...filter, phoneHash };
        const conditions: Record<keyof typeof parameters, string> = {
            action: "starts_with(entry.action || '.', :action || '.')",
            actorEmail: 'strpos(entry.actorEmail, lower(:actorEmail)) > 0',
            phoneHash: 'entry.phoneHash = :phoneHash',
            from: 'entry.occurredAt >= :from',
            to: 'entry.occurredAt <= :to',
            cursor: 'entry.id < :cursor',
        };
        const query = this.dataSource.createQueryBuilder(AuditEntryEntity, 'entry');
        for (const [name, condition] of Object.entries(conditions)) {
            const value = parameters[name as keyof typeof parameters];
            if (value !== undefined) {
                query.andWhere(condition, { [name]: value });
            }
        }
        // The extra row shows whether another page follows.
        const entities = await query
            .orderBy('entry.id', 'DESC')
            .limit(limit + 1)
            .getMany();
        const items = entities.slice(0, limit).map(toAuditEntry);
        return { items, nextCursor: entities.length > limit ? (items.at(-1)?.id ?? null) : null };
    }
}
