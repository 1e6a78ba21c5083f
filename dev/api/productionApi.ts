import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, rmSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import type { StaffRole } from '@waypost/common';
import { TOTP } from 'otpauth';

import { findFreePort } from './findFreePort';
import { waitUntil } from './waitUntil';

const BUILD_DIRECTORY = path.join(__dirname, '../../api/dist/src');
const LOG_DIRECTORY = path.join(__dirname, '../output/logs');
const APP_SECRET = randomBytes(48).toString('base64');

/** The production build in a child process on loopback, with its log written to a file. */
export class ProductionApi {
    private process?: ChildProcess;
    private readonly logPath: string;
    readonly url: string;

    private constructor(
        private readonly databaseUrl: string,
        private readonly port: number,
    ) {
        this.url = `http://127.0.0.1:${port}`;
        this.logPath = path.join(LOG_DIRECTORY, `api-${port}.log`);
    }

    static async create(databaseUrl: string): Promise<ProductionApi> {
        return new ProductionApi(databaseUrl, await findFreePort());
    }

    private get environment(): NodeJS.ProcessEnv {
        return {
            NODE_ENV: 'production',
            DATABASE_URL: this.databaseUrl,
            APP_SECRET,
            HOST: '127.0.0.1',
            PORT: String(this.port),
            // A load generator presents many client addresses, as a proxy does.
            TRUSTED_PROXIES: '127.0.0.1',
        };
    }

    get isRunning(): boolean {
        return this.process?.exitCode === null && this.process.signalCode === null;
    }

    /** Resolves when the API is ready. */
    async start(): Promise<void> {
        mkdirSync(LOG_DIRECTORY, { recursive: true });
        const logFile = openSync(this.logPath, 'a');
        this.process = spawn(process.execPath, [path.join(BUILD_DIRECTORY, 'main.js')], {
            env: this.environment,
            stdio: ['ignore', logFile, 'inherit'],
        });
        closeSync(logFile);
        await waitUntil(async () => {
            if (!this.isRunning) {
                throw new Error(`The API exited during start-up; see ${this.logPath}`);
            }
            return this.isReady();
        });
    }

    async isReady(): Promise<boolean> {
        const response = await fetch(`${this.url}/ready`).catch(() => null);
        await response?.body?.cancel();
        return response?.ok ?? false;
    }

    /** Returns the exit code, or null after a signal that the API did not handle. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
        if (this.process && this.isRunning) {
            this.process.kill(signal);
            await once(this.process, 'exit');
        }
        return this.process?.exitCode ?? null;
    }

    /** Stops the API and deletes its log, which a load test makes large. */
    async dispose(): Promise<void> {
        await this.stop();
        rmSync(this.logPath, { force: true });
    }

    /** Creates an account with `staff:create`, signs in and returns the Cookie header. */
    async logInNewStaff(role: StaffRole): Promise<string> {
        const email = `${randomBytes(6).toString('hex')}@waypost.test`;
        const { stdout } = await promisify(execFile)(
            process.execPath,
            [path.join(BUILD_DIRECTORY, 'cli/createStaff.js'), email, '--role', role],
            { env: this.environment },
        );
        const password = /Password: +(\S+)/.exec(stdout)?.[1];
        const secret = /Authenticator key: +(\S+)/.exec(stdout)?.[1];
        const response = await this.post('/staff/login', {
            email,
            password,
            totpCode: new TOTP({ secret }).generate(),
        });
        const cookie = response.headers.get('set-cookie')?.split(';')[0];
        if (!cookie) {
            throw new Error(`POST /staff/login answered ${await response.text()}`);
        }
        return cookie;
    }

    post(urlPath: string, body: object, headers: Record<string, string> = {}): Promise<Response> {
        return fetch(this.url + urlPath, {
            method: 'POST',
            headers: { 'content-type': 'application/json', ...headers },
            body: JSON.stringify(body),
        });
    }
}
