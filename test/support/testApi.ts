import type { Provider } from '@nestjs/common';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { createApplication, startListening } from '@waypost/api/createApplication';
import { Clock } from '@waypost/api/gateway/clock';
import { TotpVerifier } from '@waypost/api/gateway/totpVerifier';
import { parseImportFiles } from '@waypost/api/import/parseImportFiles';
import { UploadParser } from '@waypost/api/import/uploadParser';
import type { StaffRole } from '@waypost/common';
import supertest from 'supertest';
import { DataSource } from 'typeorm';

import { createTemporaryDatabase, type TemporaryDatabase } from '../../dev/api/database';
import { getStaffLogin, seedStaffLogins } from '../../dev/api/staffLogins';
import { FakeTotpVerifier } from '../../dev/api/totpVerifier.fake';
import { waitUntil } from '../../dev/api/waitUntil';

const TEST_APP_SECRET = 'test-secret-0123456789-abcdefghijklmnop';

/** Follows the system clock until it is set or advanced, and stands still from then on. */
export class FakeApiClock extends Clock {
    private fixedTimeMs: number | null = null;

    override getNow() {
        return new Date(this.fixedTimeMs ?? Date.now());
    }

    setTime(time: Date | string | number) {
        this.fixedTimeMs = new Date(time).getTime();
    }

    advance(durationMs: number) {
        this.setTime(this.getNow().getTime() + durationMs);
    }
}

/** A worker thread loads compiled files only, and Jest runs the sources. */
const inlineUploadParser: UploadParser = {
    parseFiles: async ({ name, files, options }) => parseImportFiles(name, files, options),
};

export interface TestApiOptions {
    environment?: Record<string, string | undefined>;
    gatewayOverrides?: Provider[];
    /** Joins the database of another API, as a second process would. Stop this one first. */
    databaseUrl?: string;
    /** False leaves the database's accounts as they are. */
    shouldSeedLogins?: boolean;
}

/** The real API on a free loopback port, with a database of its own and the test logins. */
export class TestApi {
    readonly clock = new FakeApiClock();
    readonly logLines: string[] = [];
    application!: NestFastifyApplication;
    url!: string;
    databaseUrl!: string;
    private ownDatabase?: TemporaryDatabase;

    async start(options: TestApiOptions = {}) {
        if (options.databaseUrl) {
            this.databaseUrl = options.databaseUrl;
        } else {
            this.ownDatabase = await createTemporaryDatabase();
            this.databaseUrl = this.ownDatabase.url;
        }
        this.application = await createApplication({
            environment: {
                DATABASE_URL: this.databaseUrl,
                DATABASE_POOL_SIZE: '5',
                WORKER_CONCURRENCY: '2',
                HOST: '127.0.0.1',
                PORT: '0',
                APP_SECRET: TEST_APP_SECRET,
                SECURE_COOKIE: 'false',
                ...options.environment,
            },
            gatewayOverrides: [
                { provide: Clock, useValue: this.clock },
                { provide: TotpVerifier, useValue: new FakeTotpVerifier() },
                { provide: UploadParser, useValue: inlineUploadParser },
                ...(options.gatewayOverrides ?? []),
            ],
            logStream: { write: (line) => this.captureLogLine(line) },
        });
        await startListening(this.application);
        if (options.shouldSeedLogins ?? true) {
            await seedStaffLogins(this.application);
        }
        this.url = await this.application.getUrl();
        return this;
    }

    /** A supertest agent without a login. */
    request() {
        return supertest.agent(this.url);
    }

    /** A supertest agent that holds the session cookie of the test login with `role`. */
    async logIn(role: StaffRole) {
        const { email, password, totpCode } = getStaffLogin(role);
        const agent = this.request();
        await agent.post('/staff/login').send({ email, password, totpCode }).expect(200);
        return agent;
    }

    query<Row = Record<string, unknown>>(statement: string, parameters?: unknown[]) {
        return this.application.get(DataSource).query<Row[]>(statement, parameters);
    }

    /** Waits until no job is running or due. A failed job that awaits its retry is not due. */
    waitForJobs() {
        return waitUntil(async () => {
            const pendingJobs = await this.query(
                `SELECT FROM graphile_worker.jobs
                WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts)`,
            );
            return pendingJobs.length === 0;
        });
    }

    async stop() {
        await this.application?.close();
        await this.ownDatabase?.drop();
    }

    /** Prints the cause of a 500, which the response does not give. */
    private captureLogLine(line: string) {
        this.logLines.push(line);
        if (line.includes('The request failed unexpectedly')) {
            process.stderr.write(line);
        }
    }
}

/** Starts an API before the tests of the file or `describe` block, and stops it after them. */
export function setUpTestApi(options: TestApiOptions = {}) {
    const api = new TestApi();
    beforeAll(() => api.start(options));
    afterAll(() => api.stop());
    return api;
}
