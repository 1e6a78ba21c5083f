import type { LoggerService } from '@nestjs/common';
import type { FastifyBaseLogger, FastifyInstance, FastifyServerOptions } from 'fastify';
import { DatabaseError } from 'pg';
import { QueryFailedError } from 'typeorm';

/** Nest's loggers that list every module and route at start-up. */
const WIRING_CONTEXTS = ['InstanceLoader', 'RoutesResolver', 'RouterExplorer'];

export interface LogStream {
    write(line: string): void;
}

interface SerializedError {
    [key: string]: unknown;
    type: string;
    message: string;
    stack: string;
}

/** Omits the parameters and the message of a failed query, which can quote a stored value. */
function serializeError(error: Error & { code?: string }): SerializedError {
    const { name, message, code } = error;
    const isQueryError = error instanceof QueryFailedError || error instanceof DatabaseError;
    const stackFrames = error.stack?.split('\n').filter((line) => /^\s+at /.test(line)) ?? [];
    return {
        type: name,
        message: isQueryError ? `SQLSTATE ${code}` : message,
        stack: stackFrames.join('\n'),
    };
}

/** Fastify's own serializers would log the URL, which holds the session id, and the address. */
export function createLoggerOptions(
    level: string,
    stream?: LogStream,
): FastifyServerOptions['logger'] {
    return {
        level,
        stream,
        serializers: { req: ({ method }) => ({ method }), err: serializeError },
    };
}

/** Logs one line a request, with the route's pattern in place of the URL. */
export function registerRequestLog(fastify: FastifyInstance): void {
    fastify.addHook('onResponse', (request, reply, done) => {
        request.log.info({
            method: request.method,
            route: request.routeOptions.url,
            status: reply.statusCode,
            durationMs: Math.round(reply.elapsedTime),
        });
        done();
    });
}

/** Sends the messages of Nest's `Logger` to Fastify's, so that the log has one format. */
export class NestLogger implements LoggerService {
    constructor(private readonly logger: FastifyBaseLogger) {}

    log(message: unknown, ...parameters: unknown[]): void {
        const isWiringMessage = WIRING_CONTEXTS.includes(String(parameters.at(-1)));
        this.write(isWiringMessage ? 'debug' : 'info', message, parameters);
    }

    error(message: unknown, ...parameters: unknown[]): void {
        this.write('error', message, parameters);
    }

    warn(message: unknown, ...parameters: unknown[]): void {
        this.write('warn', message, parameters);
    }

    debug(message: unknown, ...parameters: unknown[]): void {
        this.write('debug', message, parameters);
    }

    private write(
        level: 'debug' | 'info' | 'warn' | 'error',
        message: unknown,
        parameters: unknown[],
    ): void {
        // Nest passes the logger's name as the last parameter.
        const context = parameters.at(-1);
        this.logger[level](
            message instanceof Error ? { context, err: message } : { context, msg: message },
        );
    }
}
