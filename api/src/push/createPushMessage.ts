import { createNotificationText, HOUR_MS, type Language, type StoredAlert } from '@waypost/common';

import type { PushFanOutEntity } from './interfaces/pushFanOut.entity';
import type { PushMessage } from './interfaces/pushSender.interface';

/** How long a notification stays useful to a phone that was offline when it was queued. */
const LIFETIMES_MS = {
    emergency: 24 * HOUR_MS,
    travel: 24 * HOUR_MS,
    weather: 3 * HOUR_MS,
    traffic: HOUR_MS,
};

export function getMessageExpiryMs(alert: StoredAlert, fanOut: PushFanOutEntity): number {
    const lifetimeEndMs = fanOut.queuedAt.getTime() + LIFETIMES_MS[alert.type];
    return Math.min(lifetimeEndMs, alert.expiresAt ? Date.parse(alert.expiresAt) : Infinity);
}

/** Uses the alert's current text, so that a correction reaches the devices still in the queue. */
export function createPushMessage(
    alert: StoredAlert,
    fanOut: PushFanOutEntity,
    language: Language,
): PushMessage {
    return {
        ...createNotificationText(alert, language),
        type: alert.type,
        data: { alertId: alert.id, version: fanOut.version },
        collapseId: fanOut.id,
        expiresAtMs: getMessageExpiryMs(alert, fanOut),
    };
}
