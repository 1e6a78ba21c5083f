import { giftRequestSchema, type Gift, type GiftRequest } from '@waypost/common';

import type { HttpRequest, HttpResponse } from '../../app/src/gateways/http.gateway';
import type { FakeServer } from '../gateways/fakeEnvironment';
import { createJsonResponse, createProblemResponse } from './responses';

/** Answers `POST /gift-codes` with `gift`. */
export class FakeGiftServer implements FakeServer {
    readonly requests: GiftRequest[] = [];
    gift: Gift = { code: '7KQMX3TD', redeemedAt: null };
    /** When set, the answer is an error with this status. */
    errorStatus: number | null = null;

    async handleRequest({ url, body = '' }: HttpRequest): Promise<HttpResponse | null> {
        if (!url.endsWith('/gift-codes')) {
            return null;
        }
        this.requests.push(giftRequestSchema.parse(JSON.parse(body)));
        return this.errorStatus
            ? createProblemResponse(this.errorStatus, 'The request was refused')
            : createJsonResponse(this.gift);
    }
}
