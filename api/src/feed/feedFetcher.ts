import { Injectable } from '@nestjs/common';
import type { FeedName } from '@waypost/common';

import { ApiConfig } from '../../config/apiConfig';

/** The largest official response is under 100 KB. */
export const MAX_FEED_BYTES = 2 * 1024 * 1024;

const URL_SETTINGS = {
    weather: 'WEATHER_FEED_URL',
    'travel-alerts': 'TRAVEL_ALERTS_FEED_URL',
    traffic: 'TRAFFIC_FEED_URL',
    border: 'BORDER_FEED_URL',
} as const;

export interface FeedResponse {
    text: string;
    lastModified: Date | null;
}

export abstract class FeedFetcher {
    abstract isEnabled(name: FeedName): boolean;
    /** True if the feed's data is not really in force. The app labels such data. */
    abstract isSample(name: FeedName): boolean;
    abstract fetchFeed(name: FeedName, query?: Record<string, string>): Promise<FeedResponse>;
}

async function readText(response: Response): Promise<string> {
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    for await (const chunk of response.body ?? []) {
        byteCount += chunk.length;
        if (byteCount > MAX_FEED_BYTES) {
            throw new Error(`The response exceeds the limit of ${MAX_FEED_BYTES} bytes`);
        }
        chunks.push(chunk);
    }
    return new TextDecoder().decode(Buffer.concat(chunks));
}

@Injectable()
export class HttpFeedFetcher implements FeedFetcher {
    constructor(private readonly config: ApiConfig) {}

    isEnabled(name: FeedName): boolean {
        return this.config.feeds[URL_SETTINGS[name]] !== undefined;
    }

    isSample(): boolean {
        return false;
    }

    async fetchFeed(name: FeedName, query: Record<string, string> = {}): Promise<FeedResponse> {
        const feedUrl = this.config.feeds[URL_SETTINGS[name]];
        if (feedUrl === undefined) {
            throw new Error(`${URL_SETTINGS[name]} is not set`);
        }
        const url = new URL(feedUrl);
        Object.entries(query).forEach(([key, value]) => url.searchParams.set(key, value));
        // The signal also covers reading the body.
        const signal = AbortSignal.timeout(this.config.feeds.FEED_TIMEOUT_MS);
        const response = await fetch(url, { signal });
        if (response.status !== 200) {
            await response.body?.cancel();
            throw new Error(`The response has HTTP status ${response.status}`);
        }
        const lastModifiedMs = Date.parse(response.headers.get('last-modified') ?? '');
        return {
            text: await readText(response),
            lastModified: Number.isNaN(lastModifiedMs) ? null : new Date(lastModifiedMs),
        };
    }
}
