import { isAlertActive, type Alert } from '@waypost/common';
import { useTranslation } from 'react-i18next';

import { getAlertEndMs } from '../../domain/alerts';
import { DAY_MS } from '../../domain/time';
import { useFormatter } from '../../providers/useFormatter';

/** The time of day matters only for a recent alert. */
const TIME_OF_DAY_MAX_AGE_MS = 2 * DAY_MS;

/** Returns "Updated 09:30" for an alert in force, otherwise "Lifted 4 Jan". */
export function useAlertTime(alert: Alert, nowMs: number): string {
    const { t } = useTranslation('alerts');
    const formatter = useFormatter();
    const isActive = isAlertActive(alert, nowMs);
    const timeMs = isActive ? Date.parse(alert.issuedAt) : getAlertEndMs(alert);
    const time =
        nowMs - timeMs < TIME_OF_DAY_MAX_AGE_MS
            ? formatter.formatDateTime(timeMs, nowMs)
            : formatter.formatDate(timeMs, nowMs);
    return t(isActive ? 'updatedAt' : 'liftedAt', { time });
}
