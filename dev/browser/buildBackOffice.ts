import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const WEB_DIRECTORY = path.resolve(__dirname, '../../web');

export interface BackOfficeBuild {
    /** The value for the API's `OFFICE_DIRECTORY`. */
    directory: string;
    remove(): Promise<void>;
}

/** Makes a production build of the current source in a temporary directory. */
export async function buildBackOffice(): Promise<BackOfficeBuild> {
    const directory = await mkdtemp(path.join(tmpdir(), 'waypost-office-'));
    await promisify(execFile)('npm', ['run', 'build', '--', '--outDir', directory], {
        cwd: WEB_DIRECTORY,
        env: { ...process.env, NODE_ENV: 'production' },
    });
    return { directory, remove: () => rm(directory, { recursive: true }) };
}
