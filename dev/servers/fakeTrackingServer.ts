import {
    createSessionRequestSchema,
    updateSessionRequestSchema,
    uploadPointsRequestSchema,
    type CreateSessionRequest,
    type TrackingPoint,
    type UploadPointsRequest,
} from '@waypost/common';

import { parseJson } from '../../app/src/domain/parseJson';
import type { HttpRequest, HttpResponse } from '../../app/src/gateways/http.gateway';
import type { FakeServer } from '../gateways/fakeEnvironment';
import { createJsonResponse, createProblemResponse, NO_CONTENT_RESPONSE } from './responses';

export interface FakeSession extends CreateSessionRequest {
    /** Every accepted upload, in the order of arrival. */
    batches: UploadPointsRequest[];
}

/**
 * What happens to one request in place of the normal answer: `noResponse` fails before the server
 * sees it, and `lostResponse` fails after the server has applied it. `normal` changes nothing.
 */
export type ScriptedReply = HttpResponse | 'normal' | 'noResponse' | 'lostResponse';

const PATH_PATTERN = /\/tracking\/sessions(?:\/([\w-]+)(\/points)?)?$/;

/** Accepts and records batches as the tracking service would, and can be set to fail. */
export class FakeTrackingServer implements FakeServer {
    readonly sessions = new Map<string, FakeSession>();
    readonly endedSessionIds = new Set<string>();
    /** Used for the next requests in turn. */
    readonly nextReplies: ScriptedReply[] = [];
    /** Used when `nextReplies` is empty. */
    defaultReply: ScriptedReply = 'normal';
    /** The size of all request and response bodies so far. They are ASCII. */
    bodyByteCount = 0;

    /** The points of every session, each once and in time order. */
    listPoints(): TrackingPoint[] {
        const points = this.listBatches().flatMap((batch) => batch.points);
        return [...new Map(points.map((point) => [point.t, point])).values()].sort(
            (first, second) => first.t - second.t,
        );
    }

    listBatches(): UploadPointsRequest[] {
        return [...this.sessions.values()].flatMap((session) => session.batches);
    }

    async handleRequest(request: HttpRequest): Promise<HttpResponse | null> {
        const match = PATH_PATTERN.exec(request.url);
        if (!match) {
            return null;
        }
        const reply = this.nextReplies.shift() ?? this.defaultReply;
        if (reply === 'noResponse') {
            throw new Error('the tracking server is unreachable');
        }
        const response = typeof reply === 'object' ? reply : this.applyRequest(request, match[1]);
        this.bodyByteCount += (request.body?.length ?? 0) + response.body.length;
        if (reply === 'lostResponse') {
            throw new Error('the connection closed before the response');
        }
        return response;
    }

    private applyRequest({ method, body = '' }: HttpRequest, sessionId?: string): HttpResponse {
        if (sessionId === undefined) {
            return this.createSession(body);
        }
        if (method === 'DELETE') {
            this.sessions.delete(sessionId);
            this.endedSessionIds.add(sessionId);
            return NO_CONTENT_RESPONSE;
        }
        const session = this.sessions.get(sessionId);
        if (this.endedSessionIds.has(sessionId)) {
            return createProblemResponse(410, 'the session has ended');
        }
        if (!session) {
            return createProblemResponse(404, 'the session is unknown');
        }
        return method === 'PATCH' ? updateSession(session, body) : addBatch(session, body);
    }

    private createSession(body: string): HttpResponse {
        const request = parseJson(body, createSessionRequestSchema);
        if (!request?.id) {
            return createProblemResponse(400, 'body must be a session with an id');
        }
        if (this.endedSessionIds.has(request.id)) {
            return createProblemResponse(410, 'the session has ended');
        }
        if (!this.sessions.has(request.id)) {
            this.sessions.set(request.id, { ...request, batches: [] });
        }
        return createJsonResponse({ id: request.id, expiresAt: request.expiresAt }, 201);
    }
}

function updateSession(session: FakeSession, body: string): HttpResponse {
    const request = parseJson(body, updateSessionRequestSchema);
    if (!request) {
        return createProblemResponse(400, 'body must contain a tripPlan');
    }
    session.tripPlan = request.tripPlan;
    return NO_CONTENT_RESPONSE;
}

function addBatch(session: FakeSession, body: string): HttpResponse {
    const batch = parseJson(body, uploadPointsRequestSchema);
    if (!batch) {
        return createProblemResponse(400, 'body must be a batch of points');
    }
    session.batches.push(batch);
    return createJsonResponse({ acceptedCount: batch.points.length });
}
