import { isDeepStrictEqual } from 'node:util';

import { ConflictException, Injectable, NotFoundException } from '@nestjs/common';
import type { BorderMinutesUpdate, StoredControlPoint } from '@waypost/common';
import type { EntityManager } from 'typeorm';

import { AuditService, type Actor } from '../audit/audit.service';
import { Clock } from '../gateway/clock';
import { ContentRepository } from './content.repository';
import type { ItemRow } from './interfaces/contentItem.entity';
import { getItemLabel } from './itemText';

export type BandReport = Pick<StoredControlPoint, 'id' | 'arrivalBand' | 'departureBand'>;

type ControlPointRow = ItemRow & { item: StoredControlPoint };

/**
 * Records the waiting times of control points. A report is not an edit: it leaves the item's
 * version alone, and the newest report wins, whether it came from an editor or from the feed.
 */
@Injectable()
export class BorderWaitService {
    constructor(
        private readonly repository: ContentRepository,
        private readonly auditService: AuditService,
        private readonly clock: Clock,
    ) {}

    /** Returns the ids in `reports` that have no control point. */
    applyFeedReport(reportedAt: Date, reports: BandReport[], isSample = false): Promise<string[]> {
        return this.repository.runWrite(async (manager) => {
            const rowsById = await this.loadRowsById(manager);
            const changedRows = reports.flatMap(({ id, arrivalBand, departureBand }) => {
                const row = rowsById.get(id);
                if (!row || new Date(row.item.updatedAt ?? 0) > reportedAt) {
                    return [];
                }
                const item = {
                    ...row.item,
                    arrivalBand,
                    departureBand,
                    arrivalMinutes: null,
                    departureMinutes: null,
                    updatedAt: reportedAt.toISOString(),
                };
                return isDeepStrictEqual(item, row.item) ? [] : { ...row, item };
            });
            if (changedRows.length > 0) {
                await this.repository.saveRows(manager, 'control-points', changedRows);
                await this.repository.updateCollection(manager, 'control-points', {
                    hasSampleValues: isSample,
                });
            }
            return reports.map(({ id }) => id).filter((id) => !rowsById.has(id));
        });
    }

    reportMinutes(actor: Actor, { controlPoints }: BorderMinutesUpdate): Promise<void> {
        return this.repository.runWrite(async (manager) => {
            const rowsById = await this.loadRowsById(manager);
            const updatedAt = this.clock.getNow().toISOString();
            for (const { id, previousUpdatedAt, ...minutes } of controlPoints) {
                const row = rowsById.get(id);
                if (!row) {
                    throw new NotFoundException(`No control point has the id "${id}"`);
                }
                if (row.item.updatedAt !== previousUpdatedAt) {
                    throw new ConflictException(
                        `The waiting times of ${getItemLabel(row.item)} changed after you opened them`,
                    );
                }
                const waits = { ...minutes, arrivalBand: null, departureBand: null, updatedAt };
                await this.repository.saveRows(manager, 'control-points', [
                    { ...row, item: { ...row.item, ...waits } },
                ]);
                await this.auditService.recordEvent(
                    {
                        actor,
                        action: 'content.reportMinutes',
                        target: `control-points/${id}`,
                        details: minutes,
                    },
                    manager,
                );
            }
        });
    }

    private async loadRowsById(manager: EntityManager): Promise<Map<string, ControlPointRow>> {
        const rows = await this.repository.listRows(manager, 'control-points');
        return new Map(rows.map((row) => [row.id, row as ItemRow as ControlPointRow]));
    }
}
