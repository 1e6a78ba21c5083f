import {
    isAlertActive,
    localizeText,
    type AlertType,
    type LocalizedText,
    type ManagedAlert,
} from '@waypost/common';

import { formatDateTime } from '../formatTime';

/** The destination and scope of a travel alert, otherwise the title. */
export function getAlertHeading({ destination, scope, title }: ManagedAlert): string {
    if (destination === null) {
        return localizeText(title, 'en');
    }
    const suffix = scope === null ? '' : ` (${localizeText(scope, 'en')})`;
    return localizeText(destination, 'en') + suffix;
}

export function describeValidity(alert: ManagedAlert, nowMs: number): string {
    if (alert.withdrawnAt !== null) {
        return `Withdrawn ${formatDateTime(alert.withdrawnAt)}`;
    }
    if (alert.expiresAt === null) {
        return `Issued ${formatDateTime(alert.issuedAt)}`;
    }
    return `${isAlertActive(alert, nowMs) ? 'Ends' : 'Ended'} ${formatDateTime(alert.expiresAt)}`;
}

export interface AlertFilter {
    status: 'active' | 'ended';
    type: AlertType | 'all';
    query: string;
}

function containsQuery(texts: (LocalizedText | null)[], query: string): boolean {
    const translations = texts.flatMap((text) => Object.values(text ?? {}));
    return translations.join('\n').toLowerCase().includes(query.trim().toLowerCase());
}

export function filterAlerts(
    alerts: ManagedAlert[],
    { status, type, query }: AlertFilter,
    nowMs: number,
): ManagedAlert[] {
    return alerts.filter(
        (alert) =>
            isAlertActive(alert, nowMs) === (status === 'active') &&
            (type === 'all' || alert.type === type) &&
            containsQuery([alert.destination, alert.scope, alert.title, alert.body], query),
    );
}
