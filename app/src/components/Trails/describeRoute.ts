import type { Trail } from '@waypost/common';

import type { Formatter } from '../../services/formatter';

export interface RouteMeasurements {
    distanceKm: number;
    estMinutes?: number;
    ascentM: number | null;
}

const NO_BREAK_SPACE = '\u00A0';

/** "8.5 km · 2 h 45 · ↑ 310 m", without the values that are unknown. Wraps only between values. */
export function describeMeasurements(
    { distanceKm, estMinutes, ascentM }: RouteMeasurements,
    formatter: Formatter,
    metreUnit: string,
): string {
    return [
        formatter.formatDistance(distanceKm * 1000),
        estMinutes === undefined ? null : formatter.formatMinutes(estMinutes),
        ascentM === null ? null : `↑ ${formatter.formatInteger(ascentM)} ${metreUnit}`,
    ]
        .flatMap((value) => value?.replaceAll(' ', NO_BREAK_SPACE) ?? [])
        .join(' · ');
}

/** "To Tei Wan → Tai Long Wan", or one name when the other is the same or unknown. */
export function describeEnds({ startName, finishName }: Trail): string {
    return [...new Set([startName, finishName])].filter(Boolean).join(' → ');
}
