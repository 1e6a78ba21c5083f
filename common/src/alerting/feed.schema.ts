import { z } from 'zod';

export const FEED_NAMES = ['weather', 'travel-alerts', 'traffic', 'border'] as const;
export const feedNameSchema = z.enum(FEED_NAMES);
export type FeedName = z.infer<typeof feedNameSchema>;
export type AlertFeedName = Exclude<FeedName, 'border'>;

export const FEED_POLL_INTERVAL_MINUTES: Record<FeedName, number> = {
    weather: 1,
    'travel-alerts': 5,
    traffic: 2,
    border: 2,
};

/** `overdue` means that no poll has run for three intervals. */
export type FeedStatus = 'off' | 'waiting' | 'healthy' | 'failing' | 'overdue';

export interface FeedHealth {
    name: FeedName;
    status: FeedStatus;
    lastAttemptAt: string | null;
    lastSuccessAt: string | null;
    /** The number of warnings, alerts, messages or control points in the last good response. */
    itemCount: number | null;
    consecutiveFailureCount: number;
    lastError: string | null;
}
