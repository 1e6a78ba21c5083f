import { PROBLEM_CONTENT_TYPE, PROBLEM_TYPE_PREFIX } from '@waypost/common';

import type { HttpResponse } from '../../app/src/gateways/http.gateway';

export const NO_CONTENT_RESPONSE: HttpResponse = { status: 204, headers: {}, body: '' };

export function createJsonResponse(body: unknown, status = 200): HttpResponse {
    return { status, headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
}

export function createProblemResponse(status: number, detail: string): HttpResponse {
    const problem = {
        type: `${PROBLEM_TYPE_PREFIX}${status}`,
        title: `HTTP ${status}`,
        status,
        detail,
    };
    return {
        status,
        headers: { 'content-type': PROBLEM_CONTENT_TYPE },
        body: JSON.stringify(problem),
    };
}
