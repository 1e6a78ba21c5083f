import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { FeedService } from '@waypost/api/feed/feed.service';
import { FeedHealthService } from '@waypost/api/feed/feedHealth.service';
import type { FeedName } from '@waypost/common';

import { resetAlerts } from '../fixtures/alertDrafts';
import { TestApi } from './testApi';

type Responder = string | ((response: ServerResponse) => void);

/** A test API whose four feed URLs point to a loopback server. Feeds are polled only on request. */
export class TestFeedServer {
    readonly api = new TestApi();
    /** By feed name, or for weather by `dataType` or `dataType.lang`. Others answer 404. */
    responses: Record<string, Responder> = {};
    private readonly server = createServer((request, response) => {
        const { pathname, searchParams } = new URL(request.url ?? '', 'http://127.0.0.1');
        const key = searchParams.get('dataType') ?? pathname.slice(1);
        const responder =
            this.responses[`${key}.${searchParams.get('lang')}`] ?? this.responses[key];
        if (typeof responder === 'function') {
            responder(response);
        } else {
            response.writeHead(responder === undefined ? 404 : 200).end(responder);
        }
    });

    async start(environment: Record<string, string | undefined>) {
        await once(this.server.listen(0, '127.0.0.1'), 'listening');
        const origin = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
        await this.api.start({
            environment: {
                WORKER_CONCURRENCY: '0',
                WEATHER_FEED_URL: `${origin}/weather`,
                TRAVEL_ALERTS_FEED_URL: `${origin}/travel-alerts`,
                TRAFFIC_FEED_URL: `${origin}/traffic`,
                BORDER_FEED_URL: `${origin}/border`,
                ...environment,
            },
        });
    }

    /** Serves `responses` in addition to the earlier ones, polls, and returns the feed's health. */
    async poll(name: FeedName, responses: Responder | Record<string, Responder> = {}) {
        Object.assign(
            this.responses,
            typeof responses === 'object' ? responses : { [name]: responses },
        );
        await this.api.application.get(FeedService).pollFeed(name);
        return this.api.application.get(FeedHealthService).getHealth(name);
    }

    async stop() {
        await this.api.stop();
        this.server.closeAllConnections();
        this.server.close();
    }
}

export function setUpFeedServer(environment: Record<string, string | undefined> = {}) {
    const feeds = new TestFeedServer();
    beforeAll(() => feeds.start(environment));
    beforeEach(async () => {
        feeds.responses = {};
        await resetAlerts(feeds.api);
    });
    afterAll(() => feeds.stop());
    return feeds;
}
