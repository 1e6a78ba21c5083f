import {
    ALERT_SEARCH_FIELDS,
    COLLECTIONS,
    languageSchema,
    localizeItem,
    type AlertsResponse,
    type CollectionName,
    type Language,
    type StoredAlert,
    type StoredItemOf,
    type Weather,
} from '@waypost/common';

import type { HttpRequest, HttpResponse } from '../../app/src/gateways/http.gateway';
import type { FakeServer } from '../gateways/fakeEnvironment';
import { createJsonResponse } from './responses';

const UPDATED_AT = '2027-01-01T00:00:00.000Z';

function calculateEtag(body: string): string {
    let hash = 0;
    for (let index = 0; index < body.length; index += 1) {
        hash = (hash * 31 + body.charCodeAt(index)) | 0;
    }
    return `"${hash}"`;
}

/** Serves the fixtures that a test gives it, as the content service would. */
export class FakeContentServer implements FakeServer {
    alerts: StoredAlert[] = [];
    weather: Weather | null = null;
    private readonly collections = new Map<string, { items: object[]; searchFields: string[] }>();

    setCollection<Name extends CollectionName>(name: Name, items: StoredItemOf<Name>[]): void {
        this.collections.set(`/${name}`, { items, searchFields: COLLECTIONS[name].searchFields });
    }

    async handleRequest(request: HttpRequest): Promise<HttpResponse | null> {
        const body = request.method === 'GET' ? this.createBody(new URL(request.url)) : null;
        if (!body) {
            return null;
        }
        const response = createJsonResponse(body);
        const etag = calculateEtag(response.body);
        return request.headers['if-none-match'] === etag
            ? { status: 304, headers: { etag }, body: '' }
            : { ...response, headers: { ...response.headers, etag } };
    }

    private createBody({ pathname, searchParams }: URL): object | null {
        const language = languageSchema.catch('en').parse(searchParams.get('lang'));
        if (pathname === '/alerts') {
            return this.listAlerts(language, searchParams.get('since') ?? '');
        }
        if (pathname === '/weather') {
            return (
                this.weather && {
                    ...this.weather,
                    district: searchParams.get('district') ?? this.weather.district,
                }
            );
        }
        const collection = this.collections.get(pathname);
        return collection
            ? {
                  updatedAt: UPDATED_AT,
                  items: collection.items.map((item) =>
                      localizeItem(item, language, collection.searchFields),
                  ),
              }
            : null;
    }

    private listAlerts(language: Language, since: string): AlertsResponse {
        return {
            updatedAt:
                this.alerts
                    .map((alert) => alert.updatedAt)
                    .sort()
                    .at(-1) ?? UPDATED_AT,
            items: this.alerts
                .filter((alert) => alert.updatedAt > since)
                .map((alert) => localizeItem(alert, language, ALERT_SEARCH_FIELDS)),
        };
    }
}
