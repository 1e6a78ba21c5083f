import type { Fix } from '../fix';
import { calculateSpeedMps, KMH_PER_MPS, type TrackPoint } from './activityRecord';

export const MAX_ACCURACY_M = 30;
const MAX_SPEED_KMH = 60;
/** This many consecutive jumps that agree with each other replace the reference. */
const REREFERENCE_FIX_COUNT = 3;

export interface AccurateFix extends TrackPoint {
    accuracyM: number;
}

export interface FilterResult {
    acceptedFixes: AccurateFix[];
    /** True when `acceptedFixes` do not continue from the fix accepted before them. */
    isNewReference: boolean;
}

const REJECTED: FilterResult = { acceptedFixes: [], isNewReference: false };

function isReachable(from: TrackPoint, to: TrackPoint): boolean {
    return calculateSpeedMps(from, to) * KMH_PER_MPS <= MAX_SPEED_KMH;
}

/** Drops inaccurate fixes, repeated or late fixes, and jumps. */
export class FixFilter {
    private jumps: AccurateFix[] = [];

    constructor(private reference: AccurateFix | null = null) {}

    filterFix({ lat, lng, t, accuracyM, altitudeM }: Fix): FilterResult {
        const previousFix = this.jumps.at(-1) ?? this.reference;
        if (accuracyM === null || accuracyM > MAX_ACCURACY_M || t <= (previousFix?.t ?? -1)) {
            return REJECTED;
        }
        const fix = { lat, lng, t, accuracyM, altitudeM: altitudeM ?? undefined };
        if (!this.reference || isReachable(this.reference, fix)) {
            return this.acceptFixes([fix], false);
        }
        const lastJump = this.jumps.at(-1);
        this.jumps = lastJump && isReachable(lastJump, fix) ? [...this.jumps, fix] : [fix];
        return this.jumps.length < REREFERENCE_FIX_COUNT
            ? REJECTED
            : this.acceptFixes(this.jumps, true);
    }

    private acceptFixes(acceptedFixes: AccurateFix[], isNewReference: boolean): FilterResult {
        this.reference = acceptedFixes.at(-1) ?? null;
        this.jumps = [];
        return { acceptedFixes, isNewReference };
    }
}
