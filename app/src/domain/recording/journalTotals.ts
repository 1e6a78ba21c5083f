import { sumBy } from './activityFigures';
import type { ActivitySummary } from './activityRecord';

export interface JournalTotals {
    activityCount: number;
    distanceM: number;
    durationS: number;
    ascentM: number;
}

export function calculateTotals(summaries: readonly ActivitySummary[]): JournalTotals {
    return {
        activityCount: summaries.length,
        distanceM: sumBy(summaries, ({ distanceM }) => distanceM),
        durationS: sumBy(summaries, ({ durationS }) => durationS),
        ascentM: sumBy(summaries, ({ ascentM }) => ascentM ?? 0),
    };
}
