import { HOUR_MS, type FeedName } from '@waypost/common';

/** The responses that stand in for the official feeds. */
export interface FeedReplay {
    /** The feeds whose responses are not really in force. */
    sampleFeedNames: readonly FeedName[];
    getResponse(name: FeedName, query: Record<string, string>): Promise<string>;
}

const HONG_KONG_OFFSET_MS = 8 * HOUR_MS;

/** The start of the current hour. Replayed times use it, so a poll rarely changes an alert. */
export function getHourStart(): string {
    return new Date(Math.floor(Date.now() / HOUR_MS) * HOUR_MS).toISOString();
}

/** The date in Hong Kong `dayCount` days from now, as YYYYMMDD. */
export function formatFeedDate(dayCount: number): string {
    const shiftedDate = new Date(Date.now() + HONG_KONG_OFFSET_MS + dayCount * 24 * HOUR_MS);
    return shiftedDate.toISOString().slice(0, 10).replaceAll('-', '');
}
