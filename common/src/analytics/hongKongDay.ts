import { DAY_MS, HOUR_MS } from '../durations';

const HONG_KONG_OFFSET_MS = 8 * HOUR_MS;

/** The date in Hong Kong `dayOffset` days after `timeMs`, as "2027-01-11". */
export function getHongKongDay(timeMs: number, dayOffset = 0): string {
    const shiftedTime = new Date(timeMs + HONG_KONG_OFFSET_MS + dayOffset * DAY_MS);
    return shiftedTime.toISOString().slice(0, 'YYYY-MM-DD'.length);
}
