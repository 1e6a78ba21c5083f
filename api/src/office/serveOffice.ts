import { existsSync } from 'node:fs';
import path from 'node:path';

import fastifyHelmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { NotFoundException } from '@nestjs/common';
import type { FastifyInstance } from 'fastify';

import type { ServerConfig } from '../../config/server.config';
import { sendProblem } from '../http/problem.filter';

const OFFICE_PATH = '/office';

function listImageSources(tileUrl: string | undefined): string[] {
    // Leaflet replaces {s} with a subdomain.
    const tileOrigins = tileUrl ? [new URL(tileUrl).origin.replace('{s}', '*')] : [];
    return ["'self'", 'data:', 'blob:', ...tileOrigins];
}

/** Serves the built back office. A path that is no file gets the page, whose router handles it. */
export async function serveOffice(fastify: FastifyInstance, config: ServerConfig): Promise<void> {
    const root = path.resolve(config.OFFICE_DIRECTORY);
    if (!existsSync(root)) {
        fastify.log.info(`The back office is not served: OFFICE_DIRECTORY ${root} does not exist`);
        return;
    }
    fastify.get('/', (_request, reply) => reply.redirect(`${OFFICE_PATH}/`));
    await fastify.register(
        async (office) => {
            await office.register(fastifyHelmet, {
                contentSecurityPolicy: {
                    directives: {
                        imgSrc: listImageSources(config.TILE_URL),
                        fontSrc: ["'self'"],
                        styleSrc: ["'self'", "'unsafe-inline'"],
                        frameAncestors: ["'none'"],
                        upgradeInsecureRequests: null,
                    },
                },
                // A tile token that is restricted to an origin needs the Referer header.
                referrerPolicy: { policy: 'strict-origin' },
            });
            await office.register(fastifyStatic, { root });
            office.setErrorHandler((error: Error, _request, reply) => sendProblem(reply, error));
            office.setNotFoundHandler((request, reply) => {
                if (request.method !== 'GET' || request.url.startsWith(`${OFFICE_PATH}/assets/`)) {
                    throw new NotFoundException(`Cannot ${request.method} ${request.url}`);
                }
                return reply.sendFile('index.html');
            });
        },
        { prefix: OFFICE_PATH },
    );
}
