import {
    createSessionResponseSchema,
    uploadPointsResponseSchema,
    type CreateSessionRequest,
    type UpdateSessionRequest,
    type UploadPointsRequest,
} from '@waypost/common';

import type { ApiClient, ApiRequest } from '../apiClient';

export type TrackingResult =
    | { kind: 'accepted' }
    | { kind: 'unknownSession' }
    | { kind: 'endedSession' }
    /** The API refused the request itself, so sending it again cannot help. */
    | { kind: 'refused' }
    | { kind: 'retryable'; retryAfterMs: number | null };

const SESSIONS_PATH = '/tracking/sessions';

/** The tracking endpoints. No method rejects. */
export class TrackingApi {
    constructor(private readonly apiClient: ApiClient) {}

    createSession(body: CreateSessionRequest): Promise<TrackingResult> {
        return this.sendRequest({
            method: 'POST',
            path: SESSIONS_PATH,
            body,
            responseSchema: createSessionResponseSchema,
        });
    }

    uploadPoints(sessionId: string, body: UploadPointsRequest): Promise<TrackingResult> {
        return this.sendRequest({
            method: 'POST',
            path: `${SESSIONS_PATH}/${sessionId}/points`,
            body,
            responseSchema: uploadPointsResponseSchema,
        });
    }

    updateSession(sessionId: string, body: UpdateSessionRequest): Promise<TrackingResult> {
        return this.sendRequest({ method: 'PATCH', path: `${SESSIONS_PATH}/${sessionId}`, body });
    }

    deleteSession(sessionId: string): Promise<TrackingResult> {
        return this.sendRequest({ method: 'DELETE', path: `${SESSIONS_PATH}/${sessionId}` });
    }

    private async sendRequest<Data>(request: ApiRequest<Data>): Promise<TrackingResult> {
        const result = await this.apiClient.sendRequest(request);
        if (result.kind === 'success') {
            return { kind: 'accepted' };
        }
        if (result.kind !== 'problem') {
            return { kind: 'retryable', retryAfterMs: null };
        }
        const { status } = result.problem;
        if (status === 429 || status >= 500) {
            return { kind: 'retryable', retryAfterMs: result.retryAfterMs };
        }
        if (status === 404) {
            return { kind: 'unknownSession' };
        }
        return { kind: status === 410 ? 'endedSession' : 'refused' };
    }
}
