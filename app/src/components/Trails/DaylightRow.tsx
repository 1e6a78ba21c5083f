import type { Trail } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPathStart } from '../../domain/map/lines';
import { HONG_KONG_UTC_OFFSET_MINUTES } from '../../domain/time';
import { forecastDaylight, type DaylightStatus } from '../../domain/trails/daylight';
import { useFormatter } from '../../providers/useFormatter';
import { useNow } from '../../providers/useNow';
import { AppText, ListRow, type IconName, type Tone } from '../ui';

const STATUS_APPEARANCES = {
    daylight: { icon: 'weather-sunset', tone: 'neutral', warningKey: null },
    nearSunset: { icon: 'weather-sunset-down', tone: 'warning', warningKey: null },
    afterSunset: { icon: 'weather-night', tone: 'danger', warningKey: 'afterSunsetTitle' },
    startsInDark: { icon: 'weather-night', tone: 'danger', warningKey: 'startsInDarkTitle' },
} as const satisfies Record<DaylightStatus, { icon: IconName; tone: Tone; warningKey: unknown }>;

/** Compares the finish time with sunset, both in Hong Kong time. */
export function DaylightRow({ trail }: { trail: Trail }): ReactElement {
    const { t } = useTranslation('trails');
    const formatter = useFormatter();
    const nowMs = useNow();
    const { status, finishMs, sunriseMs, sunsetMs } = forecastDaylight(
        nowMs,
        trail.estMinutes,
        getPathStart(trail.path),
    );
    const { icon, tone, warningKey } = STATUS_APPEARANCES[status];
    const times = {
        finish: formatter.formatDateTime(finishMs, nowMs, HONG_KONG_UTC_OFFSET_MINUTES),
        sunrise: formatter.formatTime(sunriseMs, HONG_KONG_UTC_OFFSET_MINUTES),
        sunset: formatter.formatTime(sunsetMs, HONG_KONG_UTC_OFFSET_MINUTES),
    };
    return (
        <ListRow icon={icon} tone={tone} title={t('finishTime', times)}>
            {warningKey && (
                <AppText variant="bodyStrong" color="dangerText" role="alert">
                    {t(warningKey)}
                </AppText>
            )}
            <AppText variant="secondary">{t(`daylight.${status}`, times)}</AppText>
        </ListRow>
    );
}
