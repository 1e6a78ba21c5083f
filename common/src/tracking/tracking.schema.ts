import { z } from 'zod';

import { DAY_MS } from '../durations';
import { dateTimeSchema, idSchema, latitudeSchema, longitudeSchema } from '../fields';
import { mobileNumberSchema } from './phoneNumber';

export const TRACKING_DURATION_MS = DAY_MS;
/** How long the server keeps an expired session that has `isRetentionExtended`. */
export const EXTENDED_RETENTION_MS = 7 * DAY_MS;
export const MAX_POINTS_PER_UPLOAD = 500;
export const SESSION_ID_LENGTH = 21;

export const sessionIdSchema = z
    .string()
    .length(SESSION_ID_LENGTH)
    .regex(/^[\w-]+$/);

export const tripPlanSchema = z.object({
    plannedReturnAt: dateTimeSchema.optional(),
    /** The id of a trail or a cycle route. */
    trailId: idSchema.optional(),
    trailName: z.string().trim().min(1).max(200).optional(),
});
export type TripPlan = z.infer<typeof tripPlanSchema>;

export const trackingPointSchema = z.object({
    lat: latitudeSchema,
    lng: longitudeSchema,
    /** Epoch milliseconds on the phone's clock. */
    t: z.number().int().nonnegative(),
    accuracyM: z.number().nonnegative().optional(),
    altitudeM: z.number().optional(),
});
export type TrackingPoint = z.infer<typeof trackingPointSchema>;

export const createSessionRequestSchema = z.object({
    phone: mobileNumberSchema,
    startedAt: dateTimeSchema,
    expiresAt: dateTimeSchema,
    id: sessionIdSchema.optional(),
    /** The send time on the clock of `startedAt` and `t`; the server derives the clock offset. */
    clientSentAt: dateTimeSchema.optional(),
    tripPlan: tripPlanSchema.optional(),
    isRetentionExtended: z.boolean().optional(),
});
export type CreateSessionRequest = z.infer<typeof createSessionRequestSchema>;

export const createSessionResponseSchema = z.object({
    id: sessionIdSchema,
    expiresAt: dateTimeSchema,
});
export type CreateSessionResponse = z.infer<typeof createSessionResponseSchema>;

export const uploadPointsRequestSchema = z.object({
    points: z.array(trackingPointSchema).max(MAX_POINTS_PER_UPLOAD),
    batteryPercent: z.number().min(0).max(100).optional(),
    clientSentAt: dateTimeSchema.optional(),
});
export type UploadPointsRequest = z.infer<typeof uploadPointsRequestSchema>;

export const uploadPointsResponseSchema = z.object({
    /** How many points of the request are stored, counting those that already were. */
    acceptedCount: z.number().int(),
    /** The indexes of the invalid points, when there are any. */
    rejectedIndexes: z.array(z.number().int()).optional(),
});
export type UploadPointsResponse = z.infer<typeof uploadPointsResponseSchema>;

export const updateSessionRequestSchema = z.object({ tripPlan: tripPlanSchema });
export type UpdateSessionRequest = z.infer<typeof updateSessionRequestSchema>;
