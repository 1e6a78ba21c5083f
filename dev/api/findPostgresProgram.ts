import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Debian keeps the server's programs off the PATH; `pg_config` knows their directory. */
export function findPostgresProgram(programName: string): string {
    const directory = execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim();
    return path.join(directory, programName);
}
