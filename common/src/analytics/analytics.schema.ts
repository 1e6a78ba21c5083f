import { z } from 'zod';

import { EVENT_NAMES } from './eventNames';

/** Counts are kept on the phone, and accepted by the API, for this many days including today. */
export const REPORTABLE_DAY_COUNT = 7;
/** The most that one report can add to one event on one day. */
export const MAX_EVENT_COUNT = 500;
export const MAX_USAGE_DAY_COUNT = 90;

const platformSchema = z.enum(['ios', 'android']);

export const dailyCountSchema = z.strictObject({
    /** The date in Hong Kong. */
    day: z.iso.date(),
    name: z.enum(EVENT_NAMES),
    count: z.number().int().min(1).max(MAX_EVENT_COUNT),
});
export type DailyCount = z.infer<typeof dailyCountSchema>;

/** `POST /analytics/counts`, which answers 204. Any other field is refused. */
export const countReportSchema = z.strictObject({
    appVersion: z.string().regex(/^\d{1,2}\.\d{1,2}\.\d{1,2}$/, 'must have the form 1.2.3'),
    platform: platformSchema,
    counts: z
        .array(dailyCountSchema)
        .min(1)
        .max(REPORTABLE_DAY_COUNT * EVENT_NAMES.length)
        .refine(
            (counts) => new Set(counts.map(({ day, name }) => day + name)).size === counts.length,
            'must have one entry for each day and name',
        ),
});
export type CountReport = z.infer<typeof countReportSchema>;

/** The query of `GET /staff/usage`. */
export const usageQuerySchema = z.object({
    dayCount: z.coerce.number().int().min(1).max(MAX_USAGE_DAY_COUNT).default(30),
    platform: platformSchema.optional(),
    appVersion: z.string().max(20).optional(),
});
export type UsageQuery = z.infer<typeof usageQuerySchema>;

export const usageSchema = z.object({
    /** Oldest first, ending today. */
    days: z.array(z.iso.date()),
    /** Every version that reported in these days, whatever the filters. */
    appVersions: z.array(z.string()),
    /** Every event name, with one count for each of `days`. */
    events: z.array(z.object({ name: z.enum(EVENT_NAMES), counts: z.array(z.number()) })),
});
export type Usage = z.infer<typeof usageSchema>;
