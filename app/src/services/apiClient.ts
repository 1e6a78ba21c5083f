import { PROBLEM_CONTENT_TYPE, problemSchema, type Problem } from '@waypost/common';
import type { z } from 'zod';

import { parseJson } from '../domain/parseJson';
import { SECOND_MS } from '../domain/time';
import type { Gateways } from '../gateways/gateways';
import type { HttpMethod, HttpResponse } from '../gateways/http.gateway';

export const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

export interface ApiRequest<Data> {
    method: HttpMethod;
    /** The path and query, starting with a slash. */
    path: string;
    body?: unknown;
    /** Omit when the API answers 204. */
    responseSchema?: z.ZodType<Data>;
    etag?: string | null;
    timeoutMs?: number;
}

export type ApiResult<Data> =
    | { kind: 'success'; data: Data; etag: string | null }
    | { kind: 'notModified' }
    /** The API's own error response. */
    | { kind: 'problem'; problem: Problem; retryAfterMs: number | null }
    /** No response, or one that is not the API's: a proxy's, a captive portal's or a malformed one. */
    | { kind: 'unreachable' };

function parseProblem({ headers, body }: HttpResponse): ApiResult<never> {
    const isProblem = headers['content-type']?.startsWith(PROBLEM_CONTENT_TYPE);
    const problem = isProblem ? parseJson(body, problemSchema) : null;
    const retryAfterMs = Number(headers['retry-after']) * SECOND_MS || null;
    return problem ? { kind: 'problem', problem, retryAfterMs } : { kind: 'unreachable' };
}

function parseResponse<Data>(
    response: HttpResponse,
    { responseSchema, etag }: ApiRequest<Data>,
): ApiResult<Data> {
    if (response.status === 304 && etag) {
        return { kind: 'notModified' };
    }
    if (response.status >= 300) {
        return parseProblem(response);
    }
    if (!responseSchema) {
        return response.status === 204
            ? { kind: 'success', data: undefined as Data, etag: null }
            : { kind: 'unreachable' };
    }
    const data = parseJson(response.body, responseSchema);
    return data === null
        ? { kind: 'unreachable' }
        : { kind: 'success', data, etag: response.headers.etag ?? null };
}

export class ApiClient {
    constructor(private readonly gateways: Pick<Gateways, 'clock' | 'config' | 'http'>) {}

    /** Never rejects. The timeout covers reading the body. */
    async sendRequest<Data = void>(request: ApiRequest<Data>): Promise<ApiResult<Data>> {
        const { clock, config, http } = this.gateways;
        const abortController = new AbortController();
        const cancelTimeout = clock.setTimer(
            () => abortController.abort(),
            request.timeoutMs ?? REQUEST_TIMEOUT_MS,
        );
        try {
            const response = await http.sendRequest({
                method: request.method,
                url: config.apiBaseUrl + request.path,
                headers: {
                    ...(request.body !== undefined && { 'content-type': 'application/json' }),
                    ...(request.etag && { 'if-none-match': request.etag }),
                },
                body: request.body === undefined ? undefined : JSON.stringify(request.body),
                signal: abortController.signal,
            });
            return parseResponse(response, request);
        } catch {
            return { kind: 'unreachable' };
        } finally {
            cancelTimeout();
        }
    }
}
