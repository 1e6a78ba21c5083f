import { Injectable } from '@nestjs/common';
import type { AlertType, DeliveryCounts, StoredAlert } from '@waypost/common';
import { Any, DataSource, type EntityManager } from 'typeorm';

import { Clock } from '../gateway/clock';
import { PushFanOutEntity } from './interfaces/pushFanOut.entity';
import { PushWorkerService } from './pushWorker.service';

export const PUSH_BATCH_SIZE = 500;

const PRIORITIES: Record<AlertType, number> = { emergency: 0, weather: 1, travel: 2, traffic: 3 };

function toDeliveryCounts({ id, alertId, queuedAt, ...counts }: PushFanOutEntity): DeliveryCounts {
    const { sentCount, failedCount, unregisteredCount, cancelledCount } = counts;
    const finishedCount = sentCount + failedCount + unregisteredCount + cancelledCount;
    return {
        ...counts,
        queuedAt: queuedAt.toISOString(),
        pendingCount: counts.recipientCount - finishedCount,
    };
}

@Injectable()
export class PushQueueService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly pushWorker: PushWorkerService,
        private readonly clock: Clock,
    ) {}

    /** Queues `alert` for every subscribed device, in the transaction that stores the alert. */
    async enqueueFanOut(manager: EntityManager, alert: StoredAlert): Promise<void> {
        const queuedAt = this.clock.getNow();
        const { id } = await manager.save(PushFanOutEntity, {
            alertId: alert.id,
            version: alert.version,
            queuedAt,
        });
        await manager.query(
            `WITH recipient AS (
                SELECT id, platform,
                    (row_number() OVER (PARTITION BY platform ORDER BY id) - 1) / $3 AS batch_index
                FROM push_device WHERE $2 = ANY (topics)
            ), batch AS (
                INSERT INTO push_batch (fan_out_id, platform, priority, device_ids, run_at)
                SELECT $1, platform, $4, array_agg(id), $5
                FROM recipient GROUP BY batch_index, platform ORDER BY batch_index
            )
            UPDATE push_fan_out SET recipient_count = (SELECT count(*) FROM recipient) WHERE id = $1`,
            [id, alert.type, PUSH_BATCH_SIZE, PRIORITIES[alert.type], queuedAt],
        );
        await this.pushWorker.requestDelivery(manager);
    }

    /** Returns the fan-outs of each alert that has any, newest first. */
    async getDeliveryCounts(alertIds: string[]): Promise<Map<string, DeliveryCounts[]>> {
        const fanOuts = await this.dataSource.manager.find(PushFanOutEntity, {
            where: { alertId: Any(alertIds) },
            order: { version: 'DESC' },
        });
        const deliveries = new Map<string, DeliveryCounts[]>();
        for (const fanOut of fanOuts) {
            const newerDeliveries = deliveries.get(fanOut.alertId) ?? [];
            deliveries.set(fanOut.alertId, [...newerDeliveries, toDeliveryCounts(fanOut)]);
        }
        return deliveries;
    }
}
