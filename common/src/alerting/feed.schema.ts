import { z } from 'zod';

import { dateTimeSchema } from '../fields';

export const FEED_NAMES = ['weather', 'travel-alerts', 'traffic', 'border'] as const;
export const feedNameSchema = z.enum(FEED_NAMES);
export type FeedName = z.infer<typeof feedNameSchema>;

export const alertFeedNameSchema = feedNameSchema.exclude(['border']);
export type AlertFeedName = z.infer<typeof alertFeedNameSchema>;

export const FEED_POLL_INTERVAL_MINUTES: Record<FeedName, number> = {
    weather: 1,
    'travel-alerts': 5,
    traffic: 2,
    border: 2,
};

export const feedHealthSchema = z.object({
    name: feedNameSchema,
    /** `overdue` means that no poll has run for three intervals. */
    status: z.enum(['off', 'waiting', 'healthy', 'failing', 'overdue']),
    lastAttemptAt: dateTimeSchema.nullable(),
    lastSuccessAt: dateTimeSchema.nullable(),
    /** The number of warnings, alerts, messages or control points in the last good response. */
    itemCount: z.int().nullable(),
    consecutiveFailureCount: z.int(),
    lastError: z.string().nullable(),
});
export type FeedHealth = z.infer<typeof feedHealthSchema>;

/** The response of `GET /staff/feeds`. */
export const feedHealthListSchema = z.object({ items: z.array(feedHealthSchema) });
export type FeedHealthList = z.infer<typeof feedHealthListSchema>;
