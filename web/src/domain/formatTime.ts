import { DAY_MS, HOUR_MS, MINUTE_MS } from '@waypost/common';

/** Hong Kong has no daylight saving time. */
const HONG_KONG_OFFSET_MS = 8 * HOUR_MS;
const HONG_KONG_OFFSET = '+08:00';

/** An ISO 8601 datetime or epoch milliseconds. */
export type Instant = string | number;

function createFormatter(options: Intl.DateTimeFormatOptions): (instant: Instant) => string {
    const formatter = new Intl.DateTimeFormat('en-GB', { ...options, timeZone: 'Asia/Hong_Kong' });
    return (instant) => formatter.format(new Date(instant));
}

/** "14:05" in Hong Kong time. */
export const formatTime = createFormatter({ timeStyle: 'short' });
/** "14:05:09" in Hong Kong time. */
export const formatTimeWithSeconds = createFormatter({ timeStyle: 'medium' });
/** "11 Jan 2027" in Hong Kong time. */
export const formatDate = createFormatter({ dateStyle: 'medium' });
/** "11 Jan 2027, 14:05" in Hong Kong time. */
export const formatDateTime = createFormatter({ dateStyle: 'medium', timeStyle: 'short' });

/** "40 s", "12 min", "3 h 5 min" or "2 d 4 h", rounded down. */
export function formatDuration(durationMs: number): string {
    if (durationMs < MINUTE_MS) {
        return `${Math.max(0, Math.floor(durationMs / 1000))} s`;
    }
    const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
    const hours = Math.floor((durationMs % DAY_MS) / HOUR_MS);
    if (durationMs < HOUR_MS) {
        return `${minutes} min`;
    }
    if (durationMs < DAY_MS) {
        return `${hours} h ${minutes} min`;
    }
    return `${Math.floor(durationMs / DAY_MS)} d ${hours} h`;
}

/** The value of a `datetime-local` input that shows `instant` in Hong Kong time. */
export function formatDateTimeInput(instant: Instant): string {
    const shiftedDate = new Date(new Date(instant).getTime() + HONG_KONG_OFFSET_MS);
    return shiftedDate.toISOString().slice(0, 'YYYY-MM-DDThh:mm'.length);
}

/** Reads the value of a `datetime-local` input as Hong Kong time; null when it is empty. */
export function parseDateTimeInput(inputValue: string): string | null {
    return inputValue === '' ? null : `${inputValue}:00${HONG_KONG_OFFSET}`;
}
