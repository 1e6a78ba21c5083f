import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { findFreePort } from '../api/findFreePort';
import { findPostgresProgram } from '../api/findPostgresProgram';

/** PostgreSQL refuses to run as root, so a root shell runs it as `nobody`. */
const NOBODY = { uid: 65_534, gid: 65_534 };
const IS_ROOT = process.getuid?.() === 0;

/** A PostgreSQL server of the script's own, in a temporary directory, on loopback. */
export class PostgresCluster {
    private readonly directory = mkdtempSync(path.join(tmpdir(), 'waypost-postgres-'));
    private readonly dataDirectory = path.join(this.directory, 'data');
    private readonly password = randomBytes(16).toString('hex');
    readonly databaseUrl: string;

    private constructor(private readonly port: number) {
        this.databaseUrl = `postgres://waypost:${this.password}@127.0.0.1:${port}/postgres`;
    }

    static async create(): Promise<PostgresCluster> {
        const cluster = new PostgresCluster(await findFreePort());
        await cluster.initialize();
        return cluster;
    }

    async start(): Promise<void> {
        await this.runProgram('pg_ctl', [
            'start',
            '--log=server.log',
            `--options=-h 127.0.0.1 -p ${this.port} -k ${this.directory}`,
        ]);
    }

    /** Stops without a checkpoint, as in a crash; the next start replays the write-ahead log. */
    async crash(): Promise<void> {
        await this.runProgram('pg_ctl', ['stop', '--mode=immediate']);
    }

    async dispose(): Promise<void> {
        if (existsSync(path.join(this.dataDirectory, 'postmaster.pid'))) {
            await this.crash();
        }
        rmSync(this.directory, { recursive: true });
    }

    private async initialize(): Promise<void> {
        writeFileSync(path.join(this.directory, 'password'), this.password);
        if (IS_ROOT) {
            chownSync(this.directory, NOBODY.uid, NOBODY.gid);
        }
        await this.runProgram('initdb', [
            '--username=waypost',
            '--pwfile=password',
            '--auth=scram-sha-256',
            '--encoding=UTF8',
            '--no-locale',
        ]);
    }

    private async runProgram(programName: string, programArguments: string[]): Promise<void> {
        await promisify(execFile)(
            findPostgresProgram(programName),
            [`--pgdata=${this.dataDirectory}`, ...programArguments],
            { cwd: this.directory, ...(IS_ROOT && NOBODY) },
        );
    }
}
