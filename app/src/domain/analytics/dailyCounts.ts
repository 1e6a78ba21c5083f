import {
    getHongKongDay,
    MAX_EVENT_COUNT,
    REPORTABLE_DAY_COUNT,
    type DailyCount,
    type EventName,
} from '@waypost/common';

/** Also drops future days, so that a clock change cannot grow the list past its bound. */
export function selectRecentCounts(counts: readonly DailyCount[], nowMs: number): DailyCount[] {
    const oldestDay = getHongKongDay(nowMs, 1 - REPORTABLE_DAY_COUNT);
    const today = getHongKongDay(nowMs);
    return counts.filter(({ day }) => day >= oldestDay && day <= today);
}

export function incrementCount(
    counts: readonly DailyCount[],
    name: EventName,
    nowMs: number,
): DailyCount[] {
    const day = getHongKongDay(nowMs);
    const previousEntry = counts.find((entry) => entry.day === day && entry.name === name);
    const count = Math.min((previousEntry?.count ?? 0) + 1, MAX_EVENT_COUNT);
    const otherEntries = counts.filter((entry) => entry !== previousEntry);
    return [...selectRecentCounts(otherEntries, nowMs), { day, name, count }];
}
