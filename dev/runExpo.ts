import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const APP_DIRECTORY = path.resolve(__dirname, '../app');
export const DEV_DIRECTORY = __dirname;
/** Everything that the development tools generate; Git ignores it. */
export const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'output');

/** Expo's commands then need no account and contact no Expo server. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs the Expo CLI in production mode and resolves its standard output. */
export async function runExpo(
    projectDirectory: string,
    expoArguments: string[],
    environment: Record<string, string> = {},
): Promise<string> {
    const { stdout } = await promisify(execFile)(
        process.execPath,
        [require.resolve('expo/bin/cli'), ...expoArguments],
        {
            cwd: projectDirectory,
            env: {
                ...process.env,
                ...EXPO_ENVIRONMENT,
                EXPO_NO_DOTENV: '1',
                NODE_ENV: 'production',
                ...environment,
            },
        },
    );
    return stdout;
}
