import { z } from 'zod';

const feedUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an HTTP URL' }).optional();

/** A feed is polled only if its URL is set. */
export const feedsConfigSchema = z.object({
    WEATHER_FEED_URL: feedUrlSchema,
    TRAVEL_ALERTS_FEED_URL: feedUrlSchema,
    TRAFFIC_FEED_URL: feedUrlSchema,
    BORDER_FEED_URL: feedUrlSchema,
    FEED_TIMEOUT_MS: z.coerce.number().int().min(100).max(15_000).default(10_000),
});
export type FeedsConfig = z.infer<typeof feedsConfigSchema>;
