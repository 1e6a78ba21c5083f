import { problemSchema, type Problem } from '@waypost/common';
import type { z } from 'zod';

import { capitalizeText } from '../domain/formatText';
import { formatDuration } from '../domain/formatTime';
import type { FieldErrors } from '../domain/validateForm';

const DEFAULT_TIMEOUT_MS = 20_000;

/** A failed request. `message` is written for the user. */
export class ApiError extends Error {
    constructor(
        message: string,
        /** Null when the API itself did not answer: no connection, a timeout or a proxy's page. */
        readonly problem: Problem | null = null,
    ) {
        super(message);
    }
}

export function hasStatus(error: unknown, status: number): boolean {
    return error instanceof ApiError && error.problem?.status === status;
}

/** The errors that the API reported for single fields of the request. */
export function getFieldErrors(error: unknown): FieldErrors {
    const errors = error instanceof ApiError ? (error.problem?.errors ?? []) : [];
    return Object.fromEntries(errors.map(({ path, message }) => [path, capitalizeText(message)]));
}

export interface RequestOptions {
    method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
    /** Undefined and empty values are left out. */
    query?: Record<string, string | number | boolean | undefined>;
    /** Sent as JSON, unless it is a `FormData` or a `Blob`. */
    body?: unknown;
    timeoutMs?: number;
}

function createUrl(path: string, query: RequestOptions['query'] = {}): URL {
    const url = new URL(path, window.location.origin);
    for (const [name, value] of Object.entries(query)) {
        if (value !== undefined && value !== '') {
            url.searchParams.set(name, String(value));
        }
    }
    return url;
}

function encodeBody(body: unknown): RequestInit {
    if (body === undefined || body instanceof FormData || body instanceof Blob) {
        return { body };
    }
    return { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
}

/** Replaces the details that the API words for programmers, and adds what to do next. */
function describeProblem({ status, detail }: Problem, headers: Headers): string {
    if (status === 401) {
        return 'Your session had ended. Try again.';
    }
    if (status === 403) {
        return 'Your role does not allow this. If it was changed, reload the page.';
    }
    if (status === 429) {
        const retryAfterMs = Number(headers.get('retry-after')) * 1000;
        return `There were too many attempts. Try again in ${formatDuration(retryAfterMs)}.`;
    }
    return status >= 500 ? `${detail}. Try again shortly.` : capitalizeText(detail);
}

async function readError(response: Response): Promise<ApiError> {
    const problem = problemSchema.safeParse(await response.json().catch(() => null)).data;
    return problem
        ? new ApiError(describeProblem(problem, response.headers), problem)
        : new ApiError(`The server is not available (${response.status}). Try again shortly.`);
}

/** Throws an `ApiError` unless the API answers with a 2xx status. */
export async function sendRequest(path: string, options: RequestOptions = {}): Promise<Response> {
    const response = await fetch(createUrl(path, options.query), {
        method: options.method,
        signal: AbortSignal.timeout(options.timeoutMs ?? DEFAULT_TIMEOUT_MS),
        ...encodeBody(options.body),
    }).catch(() => {
        throw new ApiError('The server did not answer. Check your connection and try again.');
    });
    if (!response.ok) {
        throw await readError(response);
    }
    return response;
}

/** Sends a request and validates its JSON response with `responseSchema`. */
export async function requestJson<Result>(
    path: string,
    responseSchema: z.ZodType<Result>,
    options?: RequestOptions,
): Promise<Result> {
    const response = await sendRequest(path, options);
    const result = responseSchema.safeParse(await response.json().catch(() => undefined));
    if (!result.success) {
        console.error(`Invalid response from ${path}`, result.error);
        throw new ApiError('The server’s answer could not be read. Try again, or reload the page.');
    }
    return result.data;
}
