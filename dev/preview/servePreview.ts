import path from 'node:path';

import fastifyStatic from '@fastify/static';
import { fastify } from 'fastify';

import { DEV_DIRECTORY, OUTPUT_DIRECTORY, runExpo } from '../runExpo';

const PREVIEW_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'preview');

export async function buildPreview(): Promise<void> {
    await runExpo(DEV_DIRECTORY, [
        'export',
        '--platform',
        'web',
        '--no-minify',
        '--output-dir',
        PREVIEW_DIRECTORY,
    ]);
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
