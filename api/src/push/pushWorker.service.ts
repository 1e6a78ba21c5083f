import { Injectable, type OnApplicationBootstrap, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';

import { Clock } from '../gateway/clock';
import { JobService } from '../job/job.service';
import { BatchDeliveryService } from './batchDelivery.service';
import { PushBatchEntity } from './interfaces/pushBatch.entity';
import { PUSH_PLATFORMS, type PushPlatform } from './interfaces/pushSender.interface';

const TASK_NAME = 'deliver_push';
/** graphile-worker runs the lowest value first; its default is 0. */
const JOB_PRIORITY = -10;
/** A due batch that this process could not claim is being sent by another process. */
const MIN_WAKE_UP_DELAY_MS = 1000;

/**
 * Drains `push_batch`, with one loop per platform in each process, so that an outage of APNs does
 * not delay FCM and a fan-out occupies at most two database connections.
 *
 * A job only wakes a loop. graphile-worker keeps the jobs of a killed process locked for four
 * hours, whereas PostgreSQL releases the lock on a batch at once.
 */
@Injectable()
export class PushWorkerService implements OnModuleInit, OnApplicationBootstrap {
    private readonly drainingPlatforms = new Set<PushPlatform>();
    private readonly requestedPlatforms = new Set<PushPlatform>();

    constructor(
        private readonly dataSource: DataSource,
        private readonly jobService: JobService,
        private readonly batchDelivery: BatchDeliveryService,
        private readonly clock: Clock,
    ) {}

    onModuleInit(): void {
        this.jobService.registerTask(TASK_NAME, (payload, { abortSignal }) =>
            this.drainBatches((payload as { platform: PushPlatform }).platform, abortSignal),
        );
        // Resumes the fan-outs of a process that was killed and has not restarted.
        for (const platform of PUSH_PLATFORMS) {
            this.jobService.registerCronItem({
                task: TASK_NAME,
                identifier: `${TASK_NAME}_${platform}`,
                match: '* * * * *',
                payload: { platform },
                options: { priority: JOB_PRIORITY, maxAttempts: 1 },
            });
        }
    }

    async onApplicationBootstrap(): Promise<void> {
        if (await this.dataSource.manager.exists(PushBatchEntity)) {
            await this.requestDelivery(this.dataSource.manager);
        }
    }

    async requestDelivery(manager: EntityManager): Promise<void> {
        for (const platform of PUSH_PLATFORMS) {
            await this.jobService.addJob(
                TASK_NAME,
                { platform },
                { priority: JOB_PRIORITY },
                manager,
            );
        }
    }

    private async drainBatches(platform: PushPlatform, abortSignal: AbortSignal): Promise<void> {
        this.requestedPlatforms.add(platform);
        if (this.drainingPlatforms.has(platform)) {
            return;
        }
        this.drainingPlatforms.add(platform);
        try {
            // A request that arrives while the queue is being found empty causes one more pass.
            while (this.requestedPlatforms.delete(platform) && !abortSignal.aborted) {
                if (await this.batchDelivery.deliverNextBatch(platform)) {
                    this.requestedPlatforms.add(platform);
                }
            }
        } finally {
            this.drainingPlatforms.delete(platform);
        }
        await this.scheduleWakeUp(platform);
    }

    private async scheduleWakeUp(platform: PushPlatform): Promise<void> {
        const nextBatch = await this.dataSource.manager.findOne(PushBatchEntity, {
            where: { platform },
            order: { runAt: 'ASC' },
        });
        if (nextBatch) {
            const earliestMs = this.clock.getNow().getTime() + MIN_WAKE_UP_DELAY_MS;
            const runAt = new Date(Math.max(nextBatch.runAt.getTime(), earliestMs));
            await this.jobService.addJob(
                TASK_NAME,
                { platform },
                { runAt, priority: JOB_PRIORITY, jobKey: `${TASK_NAME}_${platform}` },
            );
        }
    }
}
