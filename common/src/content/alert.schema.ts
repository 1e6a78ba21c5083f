import { z } from 'zod';

import { DAY_MS } from '../durations';
import { countryCodeSchema, dateTimeSchema } from '../fields';
import { createServedSchema, defineItem, text, type ServedItem } from './defineItem';

export const ALERT_TYPES = ['travel', 'traffic', 'weather', 'emergency'] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

export const ALERT_LEVELS = ['amber', 'red', 'black', 'none'] as const;
export type AlertLevel = (typeof ALERT_LEVELS)[number];

export const storedAlertSchema = defineItem({
    type: z.enum(ALERT_TYPES),
    level: z.enum(ALERT_LEVELS),
    destination: text.nullable(),
    countryCode: countryCodeSchema.nullable(),
    /** The part of the destination that the alert covers; null when it covers all of it. */
    scope: text.nullable(),
    title: text,
    /** Plain text. Each line is one paragraph or, in a travel alert, one piece of advice. */
    body: text,
    issuedAt: dateTimeSchema,
    updatedAt: dateTimeSchema,
    expiresAt: dateTimeSchema.nullable(),
    withdrawnAt: dateTimeSchema.nullable(),
    /** Increases with every change. A client keeps the highest version of each `id`. */
    version: z.number().int().positive(),
    /** True for development data, which the app labels on screen. */
    isSample: z.boolean().optional(),
});
export type StoredAlert = z.infer<typeof storedAlertSchema>;
export type Alert = ServedItem<StoredAlert>;

export const ALERT_SEARCH_FIELDS = ['destination', 'title'];
export const alertSchema = createServedSchema(storedAlertSchema);

/**
 * The response of `GET /alerts?since=`. `updatedAt` is the cursor: passed back as `since`, it
 * returns every alert that changed later, withdrawn alerts included.
 */
export const alertsResponseSchema = z.object({
    updatedAt: dateTimeSchema,
    items: z.array(alertSchema),
});
export type AlertsResponse = z.infer<typeof alertsResponseSchema>;

/** Withdrawn and expired alerts stay in the history for this long. */
export const ALERT_HISTORY_MS = 30 * DAY_MS;

export function isAlertActive(
    alert: Pick<Alert, 'expiresAt' | 'withdrawnAt'>,
    nowMs: number,
): boolean {
    const isExpired = alert.expiresAt !== null && Date.parse(alert.expiresAt) <= nowMs;
    return alert.withdrawnAt === null && !isExpired;
}
