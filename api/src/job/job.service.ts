import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import {
    parseCronItems,
    run,
    type CronItem,
    type Runner,
    type Task,
    type TaskList,
    type TaskSpec,
} from 'graphile-worker';
import { DataSource, type EntityManager } from 'typeorm';

import { ApiConfig } from '../../config/apiConfig';
import { workerLogger } from './workerLogger';

export type JobOptions = Pick<
    TaskSpec,
    'queueName' | 'runAt' | 'maxAttempts' | 'jobKey' | 'priority'
>;

/** Background work on graphile-worker. Modules register tasks and cron items in `onModuleInit`. */
@Injectable()
export class JobService implements OnApplicationBootstrap, OnModuleDestroy {
    private readonly taskList: TaskList = {};
    private readonly cronItems: CronItem[] = [];
    private runner?: Runner;

    constructor(
        private readonly config: ApiConfig,
        private readonly dataSource: DataSource,
    ) {}

    /** A task that throws is retried with exponential backoff, so it must be idempotent. */
    registerTask(taskName: string, task: Task): void {
        this.taskList[taskName] = task;
    }

    /** Each scheduled time produces one job, however many processes run. */
    registerCronItem(cronItem: CronItem): void {
        this.cronItems.push(cronItem);
    }

    /** With a transaction's `manager`, the job exists only if that transaction commits. */
    async addJob(
        taskName: string,
        payload: object,
        options: JobOptions = {},
        manager: EntityManager = this.dataSource.manager,
    ): Promise<void> {
        const { queueName, runAt, maxAttempts, jobKey, priority } = options;
        await manager.query(
            `SELECT FROM graphile_worker.add_job($1, $2::json, queue_name => $3, run_at => $4,
                max_attempts => $5, job_key => $6, priority => $7)`,
            [taskName, JSON.stringify(payload), queueName, runAt, maxAttempts, jobKey, priority],
        );
    }

    async onApplicationBootstrap(): Promise<void> {
        const { DATABASE_URL, WORKER_CONCURRENCY } = this.config.server;
        if (WORKER_CONCURRENCY === 0) {
            return;
        }
        this.runner = await run({
            connectionString: DATABASE_URL,
            concurrency: WORKER_CONCURRENCY,
            // One more connection listens for new jobs.
            maxPoolSize: WORKER_CONCURRENCY + 1,
            taskList: this.taskList,
            parsedCronItems: parseCronItems(this.cronItems),
            logger: workerLogger,
            noHandleSignals: true,
        });
    }

    async onModuleDestroy(): Promise<void> {
        await this.runner?.stop();
    }
}
