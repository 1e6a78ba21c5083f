import { Injectable } from '@nestjs/common';
import { isNotifiableChange } from '@waypost/common';
import type { EntityManager } from 'typeorm';

import { ChangeNotifier } from '../database/changeNotifier';
import { Clock } from '../gateway/clock';
import { PushQueueService } from '../push/pushQueue.service';
import { AlertQueryService } from './alertQuery.service';
import { AlertEntity, toStoredAlert, type AlertRevision } from './interfaces/alert.entity';

export const ALERTS_TOPIC = 'alerts';

function getEndTime({ content, withdrawnAt }: AlertRevision): Date | null {
    const expiresAt = content.expiresAt === null ? null : new Date(content.expiresAt);
    if (expiresAt === null || withdrawnAt === null) {
        return expiresAt ?? withdrawnAt;
    }
    return expiresAt < withdrawnAt ? expiresAt : withdrawnAt;
}

/** The one path by which alerts are written, for editors, feeds and imports. */
@Injectable()
export class AlertWriterService {
    constructor(
        private readonly alertQuery: AlertQueryService,
        private readonly pushQueue: PushQueueService,
        private readonly changeNotifier: ChangeNotifier,
        private readonly clock: Clock,
    ) {}

    /**
     * Serializes writers until `manager`'s transaction ends, which makes `updatedAt` increase in
     * commit order. Call it before reading the alerts that the transaction will save.
     */
    async lockAlerts(manager: EntityManager): Promise<void> {
        await manager.query("SELECT pg_advisory_xact_lock(hashtext('alert'))");
    }

    /** Stores the version after `current`, and queues its notification if the change needs one. */
    async saveAlert(
        manager: EntityManager,
        current: AlertEntity | null,
        revision: AlertRevision,
        { isSilent = false } = {},
    ): Promise<AlertEntity> {
        const nowMs = this.clock.getNow().getTime();
        const cursor = await this.alertQuery.getCursor(manager);
        const updatedAt = new Date(Math.max(nowMs, cursor.getTime() + 1));
        const alert: AlertEntity = {
            ...revision,
            version: (current?.version ?? 0) + 1,
            endsAt: getEndTime(revision),
            createdAt: current?.createdAt ?? updatedAt,
            updatedAt,
        };
        await manager.upsert(AlertEntity, alert, ['id']);

        const storedAlert = toStoredAlert(alert);
        const previousAlert = current && toStoredAlert(current);
        if (!isSilent && isNotifiableChange(previousAlert, storedAlert, nowMs)) {
            await this.pushQueue.enqueueFanOut(manager, storedAlert);
        }
        await this.changeNotifier.publish(ALERTS_TOPIC, manager);
        return alert;
    }
}
