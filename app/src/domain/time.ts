import { MINUTE_MS } from '@waypost/common';

export { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@waypost/common';

export const HONG_KONG_UTC_OFFSET_MINUTES = 8 * 60;

export interface CalendarTime {
    year: number;
    /** 1 to 12. */
    month: number;
    day: number;
    /** 0 (Sunday) to 6. */
    weekday: number;
    hour: number;
    minute: number;
}

/** The offset of the phone's time zone at `timeMs`; positive east of Greenwich. */
export function getLocalUtcOffsetMinutes(timeMs: number): number {
    return -new Date(timeMs).getTimezoneOffset();
}

/** Uses arithmetic because `Intl` time zones can throw on Hermes. */
export function convertToCalendarTime(
    timeMs: number,
    utcOffsetMinutes = getLocalUtcOffsetMinutes(timeMs),
): CalendarTime {
    const date = new Date(timeMs + utcOffsetMinutes * MINUTE_MS);
    return {
        year: date.getUTCFullYear(),
        month: date.getUTCMonth() + 1,
        day: date.getUTCDate(),
        weekday: date.getUTCDay(),
        hour: date.getUTCHours(),
        minute: date.getUTCMinutes(),
    };
}

export function isSameDay(first: CalendarTime, second: CalendarTime): boolean {
    return first.year === second.year && first.month === second.month && first.day === second.day;
}
