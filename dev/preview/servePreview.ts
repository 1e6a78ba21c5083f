import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import fastifyStatic from '@fastify/static';
import { fastify } from 'fastify';

export const DEV_DIRECTORY = path.resolve(__dirname, '..');
const PREVIEW_DIRECTORY = path.join(DEV_DIRECTORY, 'output/preview');

/** Expo's commands then need no account and contact no Expo server. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export async function buildPreview(): Promise<void> {
    await promisify(execFile)(
        'npx',
        ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY],
        {
            cwd: DEV_DIRECTORY,
            env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
        },
    );
}

export interface PreviewServer {
    url: string;
    stop(): Promise<void>;
}

/** Serves the output of `buildPreview` on a free loopback port. */
export async function servePreview(): Promise<PreviewServer> {
    const server = fastify({ forceCloseConnections: true });
    await server.register(fastifyStatic, { root: PREVIEW_DIRECTORY });
    const url = await server.listen({ host: '127.0.0.1', port: 0 });
    return { url, stop: () => server.close() };
}
