import { z } from 'zod';

import { ALERT_LEVELS, ALERT_TYPES, type StoredAlert } from '../content/alert.schema';
import { countryCodeSchema, dateTimeSchema } from '../fields';
import { localizedTextSchema } from '../language';
import type { AlertFeedName } from './feed.schema';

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

/** The client generates `id`, so that a repeated request publishes one alert. */
export const publishAlertRequestSchema = z.object({ id: z.uuid(), draft: alertDraftSchema });
export type PublishAlertRequest = z.infer<typeof publishAlertRequestSchema>;

/** `version` is the version that the editor saw; any other current version answers 409. */
export const withdrawAlertRequestSchema = z.object({ version: z.number().int().positive() });
export type WithdrawAlertRequest = z.infer<typeof withdrawAlertRequestSchema>;

export const updateAlertRequestSchema = withdrawAlertRequestSchema.extend({
    draft: alertDraftSchema,
});
export type UpdateAlertRequest = z.infer<typeof updateAlertRequestSchema>;

export type AlertSource = AlertFeedName | 'editor';

/** What became of an editor's change to an alert that a feed issued. */
export type EditStatus = 'kept' | 'replaced';

/** The progress of one notification to all of its recipients. */
export interface DeliveryCounts {
    version: number;
    queuedAt: string;
    recipientCount: number;
    /** Accepted by APNs or FCM. */
    sentCount: number;
    failedCount: number;
    /** The app was uninstalled, or the device left the topic after the notification was queued. */
    unregisteredCount: number;
    /** Not sent because the alert ended or a later notification superseded this one. */
    cancelledCount: number;
    pendingCount: number;
}

/** An alert as the back office shows it. `deliveries` is ordered newest first. */
export interface ManagedAlert extends StoredAlert {
    source: AlertSource;
    editStatus: EditStatus | null;
    deliveries: DeliveryCounts[];
}

export interface AlertAudience {
    /** The number of registered devices subscribed to each topic. */
    recipientCounts: Record<StoredAlert['type'], number>;
    /** The platforms for which the server has no push credentials. */
    unconfiguredPlatforms: ('ios' | 'android')[];
}
