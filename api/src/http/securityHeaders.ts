import type { FastifyInstance } from 'fastify';

const SECURITY_HEADERS = new Map([
    ['content-security-policy', "default-src 'none'; frame-ancestors 'none'"],
    ['strict-transport-security', 'max-age=31536000; includeSubDomains'],
    ['x-content-type-options', 'nosniff'],
]);

/**
 * Sets the headers that a JSON response needs. The back office's pages replace them with Helmet's
 * full set, which a phone on a weak signal has no use for.
 */
export function registerSecurityHeaders(fastify: FastifyInstance): void {
    fastify.addHook('onRequest', (_request, reply, done) => {
        reply.raw.setHeaders(SECURITY_HEADERS);
        done();
    });
}
