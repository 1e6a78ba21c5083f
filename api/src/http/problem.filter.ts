import { STATUS_CODES } from 'node:http';

import {
    Catch,
    HttpException,
    HttpStatus,
    type ArgumentsHost,
    type ExceptionFilter,
} from '@nestjs/common';
import { PROBLEM_CONTENT_TYPE, PROBLEM_TYPE_PREFIX, type Problem } from '@waypost/common';
import type { FastifyReply } from 'fastify';

import { isDatabaseUnavailable, isUnstorableValue } from '../database/databaseErrors';
import { ProblemException, type ProblemExtras } from './problem.exception';

const UNAVAILABLE_RETRY_AFTER_SECONDS = 5;

type Failure = Pick<Problem, 'status' | 'detail'> & ProblemExtras;

function describeFailure(error: Error & { statusCode?: number }): Failure {
    if (error instanceof HttpException) {
        const extras = error instanceof ProblemException ? error.extras : {};
        return { status: error.getStatus(), detail: error.message, ...extras };
    }
    // Fastify and its plugins mark a client's error with a status code.
    if (error.statusCode && error.statusCode >= 400 && error.statusCode < 500) {
        return { status: error.statusCode, detail: error.message };
    }
    if (isUnstorableValue(error)) {
        return {
            status: HttpStatus.BAD_REQUEST,
            detail: 'The request has a value that cannot be stored, such as a NUL character',
        };
    }
    if (isDatabaseUnavailable(error)) {
        return {
            status: HttpStatus.SERVICE_UNAVAILABLE,
            detail: 'The database is unavailable',
            retryAfterSeconds: UNAVAILABLE_RETRY_AFTER_SECONDS,
        };
    }
    return { status: HttpStatus.INTERNAL_SERVER_ERROR, detail: 'The request failed unexpectedly' };
}

/** Answers `error` as application/problem+json, and logs it when it is the server's fault. */
export function sendProblem(reply: FastifyReply, error: Error): void {
    const { retryAfterSeconds, ...failure } = describeFailure(error);
    if (failure.status >= HttpStatus.INTERNAL_SERVER_ERROR) {
        reply.log.error({ err: error }, failure.detail);
    }
    if (retryAfterSeconds) {
        reply.header('retry-after', retryAfterSeconds);
    }
    const title = STATUS_CODES[failure.status] ?? 'Error';
    const type = PROBLEM_TYPE_PREFIX + title.toLowerCase().replaceAll(' ', '-');
    reply
        .status(failure.status)
        .header('cache-control', 'no-store')
        .type(PROBLEM_CONTENT_TYPE)
        .send({ type, title, ...failure } satisfies Problem);
}

@Catch()
export class ProblemFilter implements ExceptionFilter {
    catch(error: Error, host: ArgumentsHost): void {
        sendProblem(host.switchToHttp().getResponse<FastifyReply>(), error);
    }
}
