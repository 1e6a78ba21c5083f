import { calculateDistanceM } from '@waypost/common';

import type { Fix } from '../fix';
import { calculateSpeedMps, type TrackPoint, type TrackSegment } from './activityRecord';
import { FixFilter, type AccurateFix } from './fixFilter';
import { PointSampler, roundPoint, STATIONARY_TIMEOUT_MS } from './pointSampler';

export interface TrackEntry {
    point: TrackPoint;
    isSegmentStart: boolean;
}

/** Builds the line of a recording from its fixes, in constant time for each fix. */
export class TrackRecorder {
    distanceM = 0;
    pointCount = 0;
    /** The last accepted fix of the open segment; null between segments. */
    lastFix: AccurateFix | null;
    private readonly segments: TrackPoint[][] = [];
    private newEntries: TrackEntry[] = [];
    private filter: FixFilter;
    private sampler = new PointSampler();

    /** With `lastFix`, the last segment of `storedEntries` continues from that fix. */
    constructor(storedEntries: readonly TrackEntry[] = [], lastFix: AccurateFix | null = null) {
        storedEntries.forEach((entry) => this.applyEntry(entry));
        this.lastFix = lastFix;
        this.filter = new FixFilter(lastFix);
    }

    /** Returns the fixes that passed the filter: none, `fix`, or a new reference ending in it. */
    addFix(fix: Fix): AccurateFix[] {
        const { acceptedFixes, isNewReference } = this.filter.filterFix(fix);
        if (isNewReference) {
            // The reference may have been the error, so a segment that never left it gets no end.
            const hasMoved = (this.segments.at(-1)?.length ?? 0) > 1;
            this.closeSegment(hasMoved ? this.lastFix : null);
        }
        for (const acceptedFix of acceptedFixes) {
            const lastPoint = this.lastFix ? this.getLastPoint() : undefined;
            for (const point of this.sampler.samplePoints(acceptedFix, lastPoint)) {
                this.addEntry({ point, isSegmentStart: !lastPoint });
            }
            this.lastFix = acceptedFix;
        }
        return acceptedFixes;
    }

    /** Extends the open segment to its last fix. The next fix starts a new segment. */
    endSegment(): void {
        this.closeSegment(this.lastFix);
        this.filter = new FixFilter();
    }

    /** Returns the entries added since the previous call. */
    takeNewEntries(): TrackEntry[] {
        const entries = this.newEntries;
        this.newEntries = [];
        return entries;
    }

    /** Leaves out segments of one point, such as a wrong first fix. */
    getSegments(): TrackSegment[] {
        return this.segments.filter((segment) => segment.length > 1).map((segment) => [...segment]);
    }

    getLastPoint(): TrackPoint | undefined {
        return this.segments.at(-1)?.at(-1);
    }

    /** The speed between the last two points, or 0 when the user has since stopped. */
    estimateSpeedMps(): number {
        const [from, to] = this.segments.at(-1)?.slice(-2) ?? [];
        return from && to && this.lastFix && this.lastFix.t - to.t <= STATIONARY_TIMEOUT_MS
            ? calculateSpeedMps(from, to)
            : 0;
    }

    private closeSegment(endFix: AccurateFix | null): void {
        const lastPoint = this.getLastPoint();
        const point = endFix && roundPoint(endFix);
        if (point && lastPoint && point.t > lastPoint.t) {
            this.addEntry({ point, isSegmentStart: false });
        }
        this.lastFix = null;
        this.sampler = new PointSampler();
    }

    private addEntry(entry: TrackEntry): void {
        this.applyEntry(entry);
        this.newEntries.push(entry);
    }

    private applyEntry({ point, isSegmentStart }: TrackEntry): void {
        const lastPoint = this.getLastPoint();
        if (isSegmentStart || !lastPoint) {
            this.segments.push([point]);
        } else {
            this.distanceM += calculateDistanceM(lastPoint, point);
            this.segments.at(-1)?.push(point);
        }
        this.pointCount += 1;
    }
}
