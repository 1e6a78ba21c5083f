import { mobileNumberSchema, sessionIdSchema, tripPlanSchema } from '@waypost/common';
import { z } from 'zod';

import type { StoredValueFormat } from './storedValue';

/** One 24-hour session on the server. */
const sessionSchema = z.object({
    id: sessionIdSchema,
    startedAtMs: z.number(),
    isRegistered: z.boolean(),
    hasUnsentTripPlan: z.boolean(),
    lastUploadAtMs: z.number().nullable(),
    /** The last upload that contained a position. */
    lastPositionUploadAtMs: z.number().nullable(),
});
export type Session = z.infer<typeof sessionSchema>;

/** Its times, those of the sessions and the trip plan included, are on the session clock. */
const activeTrackingSchema = z.object({
    phone: mobileNumberSchema,
    tripPlan: tripPlanSchema,
    isRetentionExtended: z.boolean(),
    /**
     * The oldest first. A renewal adds a session, which gets the new points; the earlier one keeps
     * the route so far on the server, and uploads its own backlog, until it expires.
     */
    sessions: z.array(sessionSchema).min(1),
    clock: z.object({ timeMs: z.number(), offsetMs: z.number() }),
    sampler: z.object({
        nextPointAtMs: z.number(),
        firstLaggingFix: z.object({ t: z.number(), lagMs: z.number() }).nullable(),
    }),
    nextUploadAtMs: z.number(),
    failureCount: z.number().int(),
    isBatteryLow: z.boolean(),
});
export type ActiveTracking = z.infer<typeof activeTrackingSchema>;

/** Outside `active`, nothing holds a number or a position, and times are on the phone's clock. */
const trackingRecordSchema = z.object({
    active: activeTrackingSchema.nullable(),
    lastEnd: z.object({ status: z.enum(['stopped', 'expired']), atMs: z.number() }).nullable(),
    /** Expired sessions that the server keeps for 7 days, so that the user can still delete them. */
    retainedSessions: z.array(z.object({ id: sessionIdSchema, untilMs: z.number() })),
    /** Stopped sessions whose deletion the server has not confirmed. */
    pendingDeletionIds: z.array(sessionIdSchema),
});
export type TrackingRecord = z.infer<typeof trackingRecordSchema>;

export const EMPTY_TRACKING_RECORD: TrackingRecord = {
    active: null,
    lastEnd: null,
    retainedSessions: [],
    pendingDeletionIds: [],
};

export const TRACKING_FORMAT: StoredValueFormat<TrackingRecord> = {
    key: 'tracking',
    schema: trackingRecordSchema,
};
