import {
    ALERT_HISTORY_MS,
    isAlertActive,
    type Alert,
    type AlertLevel,
    type AlertsResponse,
    type AlertType,
} from '@waypost/common';

import { DAY_MS } from './time';

/** When the alert was withdrawn or expires; Infinity when it has no end. */
export function getAlertEndMs({ withdrawnAt, expiresAt }: Alert): number {
    return Math.min(
        ...[withdrawnAt, expiresAt].map((time) => (time ? Date.parse(time) : Infinity)),
    );
}

/** Traffic news ends many times a day, so its history is short. */
function getHistoryMs({ type }: Alert): number {
    return type === 'traffic' ? DAY_MS : ALERT_HISTORY_MS;
}

/**
 * Applies a response to the cached alerts, keeping the highest version of each. A full response
 * also drops the alerts that the server no longer has.
 */
export function mergeAlerts(
    cached: AlertsResponse,
    response: AlertsResponse,
    isPartial: boolean,
): AlertsResponse {
    const cachedById = new Map(cached.items.map((alert) => [alert.id, alert]));
    const isOutdated = Date.parse(response.updatedAt) < Date.parse(cached.updatedAt);
    const mergedById = new Map(isPartial || isOutdated ? cachedById : []);
    for (const alert of response.items) {
        const cachedAlert = cachedById.get(alert.id);
        mergedById.set(
            alert.id,
            cachedAlert && cachedAlert.version > alert.version ? cachedAlert : alert,
        );
    }
    const updatedAt = isOutdated ? cached.updatedAt : response.updatedAt;
    return {
        updatedAt,
        items: [...mergedById.values()].filter(
            (alert) => getAlertEndMs(alert) + getHistoryMs(alert) > Date.parse(updatedAt),
        ),
    };
}

const TYPE_RANKS: Record<AlertType, number> = { emergency: 0, weather: 1, travel: 3, traffic: 3 };
const FOLLOWED_RANK = 2;
const LEVEL_RANKS: Record<AlertLevel, number> = { black: 0, red: 1, amber: 2, none: 3 };

/** Emergencies, weather warnings and followed destinations first; then by level and recency. */
export function listActiveAlerts(
    alerts: readonly Alert[],
    followedCountryCodes: readonly string[],
    nowMs: number,
): Alert[] {
    const getRank = ({ type, countryCode }: Alert): number =>
        countryCode && followedCountryCodes.includes(countryCode)
            ? Math.min(FOLLOWED_RANK, TYPE_RANKS[type])
            : TYPE_RANKS[type];
    return alerts
        .filter((alert) => isAlertActive(alert, nowMs))
        .sort(
            (first, second) =>
                getRank(first) - getRank(second) ||
                LEVEL_RANKS[first.level] - LEVEL_RANKS[second.level] ||
                Date.parse(second.issuedAt) - Date.parse(first.issuedAt),
        );
}

/** The withdrawn and expired alerts, the most recently ended first. */
export function listEndedAlerts(alerts: readonly Alert[], nowMs: number): Alert[] {
    return alerts
        .filter((alert) => !isAlertActive(alert, nowMs))
        .sort((first, second) => getAlertEndMs(second) - getAlertEndMs(first));
}

export function splitBodyLines({ body }: Alert): string[] {
    return body
        .split('\n')
        .map((line) => line.trim())
        .filter(Boolean);
}
