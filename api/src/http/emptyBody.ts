import type { FastifyInstance } from 'fastify';

/**
 * Many HTTP clients declare JSON on every request, and Fastify refuses an empty JSON body. A
 * deletion must not fail for that reason.
 */
export function acceptEmptyDeleteBody(fastify: FastifyInstance): void {
    fastify.addHook('onRequest', ({ method, headers }, _reply, done) => {
        if (
            method === 'DELETE' &&
            !Number(headers['content-length']) &&
            !headers['transfer-encoding']
        ) {
            delete headers['content-type'];
        }
        done();
    });
}
