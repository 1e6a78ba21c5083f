import type { Coordinate } from '@waypost/common';

/** One position reported by the phone. An unknown value is null. */
export interface Fix extends Coordinate {
    /** Epoch milliseconds. */
    t: number;
    /** The radius of uncertainty. */
    accuracyM: number | null;
    altitudeM: number | null;
    speedMps: number | null;
    /** True when a mock location app supplied the fix. Only Android reports this. */
    isMocked: boolean;
}

/** Returns `fixes` in time order, with one fix for each `t`. */
export function sortUniqueFixes(fixes: readonly Fix[]): Fix[] {
    return [...new Map(fixes.map((fix) => [fix.t, fix])).values()].sort(
        (first, second) => first.t - second.t,
    );
}
