import { z } from 'zod';

import { ALERT_LEVELS, ALERT_TYPES, storedAlertSchema } from '../content/alert.schema';
import { countryCodeSchema, dateTimeSchema } from '../fields';
import { localizedTextSchema } from '../language';
import { alertFeedNameSchema } from './feed.schema';

export const MAX_ALERT_TITLE_LENGTH = 120;

/** The fields of an alert that an editor writes. The messages are shown in the composer. */
export const alertDraftSchema = z
    .object({
        type: z.enum(ALERT_TYPES),
        level: z.enum(ALERT_LEVELS),
        destination: localizedTextSchema.nullable(),
        countryCode: countryCodeSchema.nullable(),
        scope: localizedTextSchema.nullable(),
        title: localizedTextSchema.refine(
            (title) => Object.values(title).every((text) => text.length <= MAX_ALERT_TITLE_LENGTH),
            `Keep the title to ${MAX_ALERT_TITLE_LENGTH} characters`,
        ),
        body: localizedTextSchema,
        expiresAt: dateTimeSchema.nullable(),
    })
    .refine((draft) => draft.type !== 'travel' || draft.destination !== null, {
        path: ['destination'],
        message: 'Choose the destination',
    })
    .refine((draft) => draft.type !== 'travel' || draft.level !== 'none', {
        path: ['level'],
        message: 'Choose amber, red or black for a travel alert',
    });
export type AlertDraft = z.infer<typeof alertDraftSchema>;

/** `POST /staff/alerts`. The client generates `id`, so a repeated request publishes one alert. */
export const publishAlertRequestSchema = z.object({ id: z.uuid(), draft: alertDraftSchema });
export type PublishAlertRequest = z.infer<typeof publishAlertRequestSchema>;

/** `POST /staff/alerts/{id}/withdrawal`. It answers 409 unless `version` is the current one. */
export const withdrawAlertRequestSchema = z.object({ version: z.number().int().positive() });
export type WithdrawAlertRequest = z.infer<typeof withdrawAlertRequestSchema>;

/** `PUT /staff/alerts/{id}`. It puts a withdrawn alert back in force. */
export const updateAlertRequestSchema = withdrawAlertRequestSchema.extend({
    draft: alertDraftSchema,
});
export type UpdateAlertRequest = z.infer<typeof updateAlertRequestSchema>;

/** The progress of one notification to all of its recipients. */
export const deliveryCountsSchema = z.object({
    version: z.int(),
    queuedAt: dateTimeSchema,
    recipientCount: z.int(),
    /** Accepted by APNs or FCM. */
    sentCount: z.int(),
    failedCount: z.int(),
    /** The app was uninstalled, or the device left the topic after the notification was queued. */
    unregisteredCount: z.int(),
    /** Not sent because the alert ended or a later notification superseded this one. */
    cancelledCount: z.int(),
    pendingCount: z.int(),
});
export type DeliveryCounts = z.infer<typeof deliveryCountsSchema>;

/** An alert as the back office shows it. */
export const managedAlertSchema = storedAlertSchema.extend({
    /** The feed that issued the alert; null if an editor did. */
    feedName: alertFeedNameSchema.nullable(),
    /** What became of an editor's change to a feed's alert; null if there was none. */
    editStatus: z.enum(['kept', 'replaced']).nullable(),
    /** Newest first. */
    deliveries: z.array(deliveryCountsSchema),
});
export type ManagedAlert = z.infer<typeof managedAlertSchema>;

/** The response of `GET /staff/alerts`. */
export const managedAlertListSchema = z.object({ items: z.array(managedAlertSchema) });
export type ManagedAlertList = z.infer<typeof managedAlertListSchema>;

/** The response of `GET /staff/audience`. */
export const audienceSchema = z.object({
    /** The number of registered devices subscribed to each topic. */
    recipientCounts: z.record(z.enum(ALERT_TYPES), z.int()),
    /** The platforms for which the server has no push credentials. */
    unconfiguredPlatforms: z.array(z.enum(['ios', 'android'])),
});
export type Audience = z.infer<typeof audienceSchema>;
