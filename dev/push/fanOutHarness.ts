import { fork, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';

import { createTemporaryDatabase, queryDatabase, type TemporaryDatabase } from '../api/database';
import { waitUntil } from '../api/waitUntil';
import { FakePushServer } from './fakePushServer';
import { insertDevices } from './insertDevices';

export const DEVICE_COUNT = 100_000;
const FAN_OUT_TIMEOUT_MS = 5 * 60_000;

/** One worker process with the real senders, a fake push server and `DEVICE_COUNT` devices. */
export class FanOutHarness {
    readonly notifiedTokens = new Set<string>();
    requestCount = 0;
    private worker?: ChildProcess;

    private constructor(
        private readonly database: TemporaryDatabase,
        private readonly server: FakePushServer,
    ) {
        server.handleRequest = ({ token }) => {
            this.notifiedTokens.add(token);
            this.requestCount += 1;
            return { status: 200 };
        };
    }

    /** Runs `scenario` with a started worker and registered devices, then removes everything. */
    static async run<Result>(
        scenario: (harness: FanOutHarness) => Promise<Result>,
    ): Promise<Result> {
        const database = await createTemporaryDatabase();
        const server = await new FakePushServer().start();
        const harness = new FanOutHarness(database, server);
        try {
            await harness.startWorker();
            await insertDevices(database.url, DEVICE_COUNT);
            return await scenario(harness);
        } finally {
            await harness.killWorker();
            await server.stop();
            await database.drop();
        }
    }

    async startWorker(): Promise<void> {
        this.worker = fork(path.join(__dirname, 'runPushWorker.ts'), [this.server.origin], {
            execArgv: ['--import', 'tsx'],
            env: {
                NODE_ENV: 'production',
                DATABASE_URL: this.database.url,
                APP_SECRET: randomBytes(48).toString('base64'),
                LOG_LEVEL: 'warn',
            },
        });
        const [event] = await Promise.race([
            once(this.worker, 'message'),
            once(this.worker, 'exit'),
        ]);
        if (event !== 'ready') {
            throw new Error(`The worker exited during start-up with code ${event}`);
        }
    }

    async killWorker(): Promise<void> {
        if (this.worker?.kill('SIGKILL')) {
            await once(this.worker, 'exit');
        }
    }

    publishEmergency(): void {
        this.worker?.send('publish');
    }

    /** Resolves when every batch has been sent and recorded. */
    async waitForFanOut(): Promise<void> {
        await waitUntil(() => this.notifiedTokens.size === DEVICE_COUNT, FAN_OUT_TIMEOUT_MS);
        await waitUntil(async () => (await this.getSentCount()) === DEVICE_COUNT);
    }

    private async getSentCount(): Promise<number | undefined> {
        const [fanOut] = await queryDatabase<{ sent_count: number }>(
            this.database.url,
            'SELECT sent_count FROM push_fan_out',
        );
        return fanOut?.sent_count;
    }
}
