import { z } from 'zod';

import { dateTimeSchema } from '../fields';
import { mobileNumberSchema, trackingPointSchema, tripPlanSchema } from '../tracking';

export const MAX_REASON_LENGTH = 500;

/** `POST /rescue/searches`. Every request is audited, automatic refreshes included. */
export const rescueSearchRequestSchema = z.object({
    phone: mobileNumberSchema,
    reason: z.string().trim().min(1).max(MAX_REASON_LENGTH),
    /** Marks the audit entry as an automatic refresh of an earlier search. */
    isRefresh: z.boolean().optional(),
});
export type RescueSearchRequest = z.infer<typeof rescueSearchRequestSchema>;

/** Every time, each point's `t` included, is corrected to the server's clock. */
export const rescueSessionSchema = z.object({
    /** Identifies the session across refreshes. It is not the session id and grants nothing. */
    reference: z.string(),
    startedAt: dateTimeSchema,
    expiresAt: dateTimeSchema,
    /** `expired` occurs only for a hiker who chose to keep the route for 7 days. */
    state: z.enum(['active', 'expired']),
    /** When the server deletes the number and the points. */
    retainedUntil: dateTimeSchema,
    /** The last upload, with or without points. Null before the first. */
    lastUploadAt: dateTimeSchema.nullable(),
    batteryPercent: z.number().nullable(),
    tripPlan: tripPlanSchema.nullable(),
    /** Ordered by `t`; the last one is the newest position. */
    points: z.array(trackingPointSchema),
});
export type RescueSession = z.infer<typeof rescueSessionSchema>;

export const rescueSearchResponseSchema = z.object({
    /** The server's time. Compute ages from it, because the browser's clock may be wrong. */
    searchedAt: dateTimeSchema,
    /** The newest position first; sessions without one come last. */
    sessions: z.array(rescueSessionSchema),
});
export type RescueSearchResponse = z.infer<typeof rescueSearchResponseSchema>;
