import { ConflictException, Injectable } from '@nestjs/common';
import {
    COLLECTION_NAMES,
    type AttributionUpdate,
    type CollectionName,
    type CollectionSummary,
} from '@waypost/common';
import { DataSource } from 'typeorm';

import { AuditService, type Actor } from '../audit/audit.service';
import { ContentRepository } from './content.repository';

/** What editors see and set about a collection as a whole. */
@Injectable()
export class CollectionService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly repository: ContentRepository,
        private readonly auditService: AuditService,
    ) {}

    async listSummaries(): Promise<CollectionSummary[]> {
        const rows = await this.dataSource.query<
            (Omit<CollectionSummary, 'updatedAt'> & { updatedAt: Date })[]
        >(
            `SELECT name, attribution, content_collection.updated_at AS "updatedAt",
                count(id)::integer AS "itemCount",
                count(editor_action)::integer AS "editedCount",
                has_sample_values OR count(*) FILTER (WHERE source = 'sample') > 0 AS "isSample"
            FROM content_collection LEFT JOIN content_item ON collection = name AND NOT is_removed
            WHERE name = ANY($1) GROUP BY name ORDER BY array_position($1, name)`,
            [COLLECTION_NAMES],
        );
        return rows.map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
    }

    updateAttribution(
        actor: Actor,
        name: CollectionName,
        { attribution, previousAttribution }: AttributionUpdate,
    ): Promise<void> {
        return this.repository.runWrite(async (manager) => {
            const collection = await this.repository.getCollection(manager, name);
            if (collection.attribution !== previousAttribution) {
                throw new ConflictException('The attribution changed after you opened it');
            }
            await this.repository.updateCollection(manager, name, {
                attribution,
                isAttributionEdited: true,
            });
            await this.auditService.recordEvent(
                {
                    actor,
                    action: 'content.updateAttribution',
                    target: name,
                    details: { attribution, previousAttribution },
                },
                manager,
            );
        });
    }
}
