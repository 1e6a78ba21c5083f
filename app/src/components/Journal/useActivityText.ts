import { useTranslation } from 'react-i18next';

import type { ActivitySummary } from '../../domain/recording/activityRecord';
import { convertToCalendarTime } from '../../domain/time';
import { useGateways } from '../../providers/ServicesProvider';
import { useFormatter } from '../../providers/useFormatter';

interface ActivityText {
    /** The route's name, or one such as "Morning hike". */
    name: string;
    /** "Sat 19 Sep · 07:05" */
    start: string;
    /** "Sat 19 Sep · 07:05–09:58" */
    period: string;
}

function getDayPart(hour: number): 'morning' | 'afternoon' | 'evening' {
    if (hour >= 4 && hour < 12) {
        return 'morning';
    }
    return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

/** Times are in the time zone of the recording, wherever the phone is now. */
export function useActivityText(summary: ActivitySummary): ActivityText {
    const { t } = useTranslation('journal');
    const formatter = useFormatter();
    const { clock } = useGateways();
    const { kind, routeName, utcOffsetMinutes } = summary;
    const startMs = Date.parse(summary.startedAt);
    const dayPart = getDayPart(convertToCalendarTime(startMs, utcOffsetMinutes).hour);
    const date = t('date', {
        weekday: formatter.formatWeekday(startMs, utcOffsetMinutes),
        date: formatter.formatDate(startMs, clock.getTimeMs(), utcOffsetMinutes),
    });
    const start = `${date} · ${formatter.formatTime(startMs, utcOffsetMinutes)}`;
    const end = formatter.formatDateTime(Date.parse(summary.endedAt), startMs, utcOffsetMinutes);
    return { name: routeName ?? t(`name.${kind}.${dayPart}`), start, period: `${start}–${end}` };
}
