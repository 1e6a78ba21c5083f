import fastifyRateLimit from '@fastify/rate-limit';
import { HttpStatus } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import type { FastifyInstance, FastifyRequest, preParsingAsyncHookHandler } from 'fastify';

import { ProblemException } from './problem.exception';

/** Holds 500 tracking points with every field at full precision. */
export const DEFAULT_BODY_LIMIT_BYTES = 128 * 1024;

const RATE_WINDOW_MS = 60_000;
/** How many addresses or ids a route counts at once; the least recently seen is evicted. */
const COUNTER_CACHE_SIZE = 20_000;

interface Limits {
    bodyBytes?: number;
    /** Replaces `RATE_LIMIT_PER_MINUTE` for the route. */
    requestsPerAddressPerMinute?: number;
    /** A further limit for each value of the route's `:id` parameter. */
    requestsPerIdPerMinute?: number;
}

declare module 'fastify' {
    interface FastifyContextConfig {
        limits?: Limits;
    }
}

/** Overrides a route's limits. They are checked before the body is read. */
export function RouteLimits(limits: Limits): MethodDecorator {
    const max = limits.requestsPerAddressPerMinute;
    return RouteConfig({ limits, ...(max && { rateLimit: { max } }) });
}

export function createRateLimitException(retryAfterMs: number): ProblemException {
    const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
    return new ProblemException(
        HttpStatus.TOO_MANY_REQUESTS,
        `The request rate is over the limit; retry after ${retryAfterSeconds} s`,
        { retryAfterSeconds },
    );
}

function createIdRateLimitHook(fastify: FastifyInstance, max: number): preParsingAsyncHookHandler {
    const countRequest = fastify.createRateLimit({
        max,
        keyGenerator: (request: FastifyRequest) => (request.params as { id: string }).id,
    });
    return async (request) => {
        const counter = await countRequest(request);
        if (!counter.isAllowed && counter.isExceeded) {
            throw createRateLimitException(counter.ttl);
        }
    };
}

export async function registerLimits(
    fastify: FastifyInstance,
    requestsPerAddressPerMinute: number,
): Promise<void> {
    const omittedHeaders = {
        'x-ratelimit-limit': false,
        'x-ratelimit-remaining': false,
        'x-ratelimit-reset': false,
    };
    await fastify.register(fastifyRateLimit, {
        max: requestsPerAddressPerMinute,
        timeWindow: RATE_WINDOW_MS,
        cache: COUNTER_CACHE_SIZE,
        addHeadersOnExceeding: omittedHeaders,
        errorResponseBuilder: (_request, { ttl }) => createRateLimitException(ttl),
    });
    fastify.addHook('onRoute', (route) => {
        const { bodyBytes, requestsPerIdPerMinute } = route.config?.limits ?? {};
        if (bodyBytes) {
            route.bodyLimit = bodyBytes;
        }
        if (requestsPerIdPerMinute) {
            route.preParsing = createIdRateLimitHook(fastify, requestsPerIdPerMinute);
        }
    });
}
