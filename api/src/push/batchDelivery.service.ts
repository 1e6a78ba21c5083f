import { Injectable, Logger } from '@nestjs/common';
import { isAlertActive, LANGUAGES, type Language, type StoredAlert } from '@waypost/common';
import { DataSource, LessThanOrEqual, MoreThan, type EntityManager } from 'typeorm';

import { AlertEntity, toStoredAlert } from '../alert/interfaces/alert.entity';
import { Clock } from '../gateway/clock';
import { createPushMessage, getMessageExpiryMs } from './createPushMessage';
import { DeviceService, type Device } from './device.service';
import { PushBatchEntity } from './interfaces/pushBatch.entity';
import { PushFanOutEntity } from './interfaces/pushFanOut.entity';
import type { PushMessage, PushPlatform, PushResult } from './interfaces/pushSender.interface';
import { PushSenders } from './pushSenders';
import { calculateRetryDelayMs, MAX_ATTEMPT_COUNT } from './retryPolicy';

type Outcome = PushResult & { device: Device };
type FinalCounts = Partial<Record<'sent' | 'failed' | 'unregistered' | 'cancelled', number>>;

function filterOutcomes<Status extends Outcome['status']>(
    outcomes: Outcome[],
    status: Status,
): (Outcome & { status: Status })[] {
    return outcomes.filter(
        (outcome): outcome is Outcome & { status: Status } => outcome.status === status,
    );
}

@Injectable()
export class BatchDeliveryService {
    private readonly logger = new Logger(BatchDeliveryService.name);

    constructor(
        private readonly dataSource: DataSource,
        private readonly deviceService: DeviceService,
        private readonly senders: PushSenders,
        private readonly clock: Clock,
    ) {}

    /**
     * Sends the most urgent due batch; returns false if there is none. The batch stays locked
     * until its outcome commits, so after a crash it is sent again and no device is skipped.
     */
    deliverNextBatch(platform: PushPlatform): Promise<boolean> {
        return this.dataSource.transaction(async (manager) => {
            const batch = await manager.findOne(PushBatchEntity, {
                where: { platform, runAt: LessThanOrEqual(this.clock.getNow()) },
                order: { priority: 'ASC', id: 'ASC' },
                lock: { mode: 'pessimistic_write', onLocked: 'skip_locked' },
            });
            if (!batch) {
                return false;
            }
            const counts = await this.deliverBatch(manager, batch);
            await manager.delete(PushBatchEntity, { id: batch.id });
            await this.addCounts(manager, batch.fanOutId, counts);
            return true;
        });
    }

    private async deliverBatch(
        manager: EntityManager,
        batch: PushBatchEntity,
    ): Promise<FinalCounts> {
        const fanOut = await manager.findOneByOrFail(PushFanOutEntity, { id: batch.fanOutId });
        const alert = toStoredAlert(
            await manager.findOneByOrFail(AlertEntity, { id: fanOut.alertId }),
        );
        if (await this.isObsolete(manager, alert, fanOut)) {
            return { cancelled: batch.deviceIds.length };
        }
        const devices = await this.deviceService.findSubscribers(
            manager,
            batch.deviceIds,
            alert.type,
        );
        const messages = Object.fromEntries(
            LANGUAGES.map((language) => [language, createPushMessage(alert, fanOut, language)]),
        ) as Record<Language, PushMessage>;
        const outcomes = await Promise.all(
            devices.map(async (device) => ({
                device,
                ...(await this.sendMessage(batch.platform, device, messages[device.language])),
            })),
        );
        this.logFailures(batch, outcomes);

        const unregistered = filterOutcomes(outcomes, 'unregistered');
        const tokens = unregistered.map(({ device }) => device.token);
        await this.deviceService.removeTokens(manager, tokens);
        const retryCount = await this.enqueueRetries(manager, batch, outcomes);
        const sentCount = filterOutcomes(outcomes, 'sent').length;
        return {
            sent: sentCount,
            failed: devices.length - sentCount - unregistered.length - retryCount,
            unregistered: unregistered.length + batch.deviceIds.length - devices.length,
        };
    }

    private async isObsolete(
        manager: EntityManager,
        alert: StoredAlert,
        fanOut: PushFanOutEntity,
    ): Promise<boolean> {
        const nowMs = this.clock.getNow().getTime();
        if (!isAlertActive(alert, nowMs) || getMessageExpiryMs(alert, fanOut) <= nowMs) {
            return true;
        }
        return manager.existsBy(PushFanOutEntity, {
            alertId: alert.id,
            version: MoreThan(fanOut.version),
        });
    }

    private async sendMessage(
        platform: PushPlatform,
        device: Device,
        message: PushMessage,
    ): Promise<PushResult> {
        const sender = this.senders.byPlatform[platform];
        if (!sender) {
            return { status: 'rejected', reason: `platform ${platform} has no credentials` };
        }
        try {
            return await sender.sendNotification(device, message);
        } catch (error) {
            return { status: 'retryable', reason: String(error) };
        }
    }

    /** Returns the number of devices that will be tried again. */
    private async enqueueRetries(
        manager: EntityManager,
        { id, ...batch }: PushBatchEntity,
        outcomes: Outcome[],
    ): Promise<number> {
        const retries = filterOutcomes(outcomes, 'retryable');
        const attemptCount = batch.attemptCount + 1;
        if (retries.length === 0 || attemptCount >= MAX_ATTEMPT_COUNT) {
            return 0;
        }
        const retryAfterMs = Math.max(...retries.map((retry) => retry.retryAfterMs ?? 0));
        const delayMs = calculateRetryDelayMs(attemptCount, retryAfterMs);
        await manager.insert(PushBatchEntity, {
            ...batch,
            attemptCount,
            deviceIds: retries.map(({ device }) => device.id),
            runAt: new Date(this.clock.getNow().getTime() + delayMs),
        });
        return retries.length;
    }

    private async addCounts(
        manager: EntityManager,
        fanOutId: string,
        { sent = 0, failed = 0, unregistered = 0, cancelled = 0 }: FinalCounts,
    ): Promise<void> {
        await manager.query(
            `UPDATE push_fan_out SET
                sent_count = sent_count + $2,
                failed_count = failed_count + $3,
                unregistered_count = unregistered_count + $4,
                cancelled_count = cancelled_count + $5
            WHERE id = $1`,
            [fanOutId, sent, failed, unregistered, cancelled],
        );
    }

    private logFailures({ platform }: PushBatchEntity, outcomes: Outcome[]): void {
        const reasons = outcomes.flatMap((outcome) =>
            'reason' in outcome ? [outcome.reason] : [],
        );
        if (reasons.length > 0) {
            this.logger.warn(
                `${reasons.length} of ${outcomes.length} ${platform} notifications failed; the first with: ${reasons[0]}`,
            );
        }
    }
}
