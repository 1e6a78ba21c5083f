import path from 'node:path';

import { FeedService } from '@waypost/api/feed/feed.service';
import { FeedFetcher } from '@waypost/api/feed/feedFetcher';
import { FEED_NAMES } from '@waypost/common';

import { createCapturedFeeds } from './feeds/capturedFeeds';
import { publishSampleEmergency, withdrawSampleEmergency } from './feeds/sampleEmergency';
import { SAMPLE_FEEDS } from './feeds/sampleFeeds';
import type { StandIn } from './standIn';

/** Replays the captures in `openDataDirectory`, or else sample feeds, through the real pollers. */
export async function createFeedStandIn(openDataDirectory: string | undefined): Promise<StandIn> {
    const replay = openDataDirectory
        ? createCapturedFeeds(path.join(openDataDirectory, 'feeds'))
        : SAMPLE_FEEDS;
    const fakeFetcher: FeedFetcher = {
        isEnabled: () => true,
        isSample: (name) => replay.sampleFeedNames.includes(name),
        fetchFeed: async (name, query = {}) => ({
            text: await replay.getResponse(name, query),
            lastModified: null,
        }),
    };
    return {
        gatewayOverrides: [{ provide: FeedFetcher, useValue: fakeFetcher }],
        async start(application) {
            for (const name of FEED_NAMES) {
                await application.get(FeedService).pollFeed(name);
            }
            if (openDataDirectory) {
                await withdrawSampleEmergency(application);
            } else {
                await publishSampleEmergency(application);
            }
        },
    };
}
