import { Injectable } from '@nestjs/common';
import type { AlertFeedName } from '@waypost/common';
import { In, IsNull, Not, type EntityManager } from 'typeorm';

import { AuditService } from '../audit/audit.service';
import { Clock } from '../gateway/clock';
import { AlertWriterService } from './alertWriter.service';
import { describeForAudit } from './describeForAudit';
import { reviseListedAlert, reviseUnlistedAlert } from './feedRevisions';
import { AlertEntity, type AlertRevision } from './interfaces/alert.entity';
import type { AlertSyncResult, FeedAlert } from './interfaces/feedAlert.interface';

@Injectable()
export class AlertSyncService {
    constructor(
        private readonly alertWriter: AlertWriterService,
        private readonly auditService: AuditService,
        private readonly clock: Clock,
    ) {}

    /**
     * Makes `feedAlerts` the feed's alerts in force, in `manager`'s transaction. The first
     * snapshot of a feed notifies nobody, since its alerts are not news.
     */
    async applyFeed(
        manager: EntityManager,
        feedName: AlertFeedName,
        feedAlerts: FeedAlert[],
        { isSample = false } = {},
    ): Promise<AlertSyncResult> {
        await this.alertWriter.lockAlerts(manager);
        const isSilent = await this.recordFirstImport(manager, feedName);
        const now = this.clock.getNow();
        const listedAlerts = new Map(feedAlerts.map((alert) => [alert.id, alert]));
        const storedAlerts = await manager.findBy(AlertEntity, [
            { id: In([...listedAlerts.keys()]) },
            { feedName, feedAlert: Not(IsNull()) },
        ]);
        const result: AlertSyncResult = { addedIds: [], changedIds: [], withdrawnIds: [] };

        for (const [id, feedAlert] of listedAlerts) {
            const current = storedAlerts.find((alert) => alert.id === id) ?? null;
            const revision = reviseListedAlert(current, feedAlert, { feedName, isSample, now });
            if (revision) {
                await this.saveRevision(manager, current, revision, isSilent);
                (current?.feedAlert ? result.changedIds : result.addedIds).push(id);
            }
        }
        for (const current of storedAlerts.filter(({ id }) => !listedAlerts.has(id))) {
            await this.saveRevision(manager, current, reviseUnlistedAlert(current, now), isSilent);
            result.withdrawnIds.push(current.id);
        }
        return result;
    }

    /** Returns true if no snapshot of `feedName` has been applied before. */
    private async recordFirstImport(manager: EntityManager, feedName: string): Promise<boolean> {
        const insertedRows = await manager.query<unknown[]>(
            'INSERT INTO imported_alert_feed VALUES ($1) ON CONFLICT DO NOTHING RETURNING name',
            [feedName],
        );
        return insertedRows.length > 0;
    }

    private async saveRevision(
        manager: EntityManager,
        current: AlertEntity | null,
        revision: AlertRevision,
        isSilent: boolean,
    ): Promise<void> {
        await this.alertWriter.saveAlert(manager, current, revision, { isSilent });
        if (current?.editStatus === 'kept' && revision.editStatus === 'replaced') {
            const event = { actor: null, action: 'alert.replaceEdit', target: current.id };
            await this.auditService.recordEvent(
                { ...event, details: describeForAudit(current) },
                manager,
            );
        }
    }
}
