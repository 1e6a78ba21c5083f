import type { Fix } from '../../domain/fix';
import {
    KMH_PER_MPS,
    type ActivityKind,
    type ActivityRecord,
    type ActivityRoute,
    type TrackSegment,
} from '../../domain/recording/activityRecord';
import { createRecord } from '../../domain/recording/createRecord';
import type { AccurateFix } from '../../domain/recording/fixFilter';
import { FixTimeCorrector } from '../../domain/recording/fixTimeCorrector';
import {
    INITIAL_GUIDE_STATE,
    RouteGuide,
    type RouteOffset,
} from '../../domain/recording/routeGuide';
import { TrackRecorder } from '../../domain/recording/trackRecorder';
import { SECOND_MS } from '../../domain/time';
import type { Gateways } from '../../gateways/gateways';
import type {
    RecordingChanges,
    RecordingCheckpoint,
    RecordingHeader,
    StoredRecording,
} from '../../storage/recording.storage';
import { SteadyClock } from './steadyClock';
import { INITIAL_STEP_STATE, StepCounter } from './stepCounter';

const CHECKPOINT_INTERVAL_MS = 5 * SECOND_MS;

/** "interrupted" is a pause that a killed process caused. */
export type RecordingStatus = RecordingCheckpoint['status'];

export interface LiveActivity {
    id: string;
    kind: ActivityKind;
    route: ActivityRoute | null;
    status: RecordingStatus;
    distanceM: number;
    speedKmh: number;
    steps: number | null;
    isStepCountPartial: boolean;
    /** Null without a route. */
    remainingM: number | null;
    /** Set from an off-trail warning until the user is back on the trail. */
    offTrail: RouteOffset | null;
    /** Changes whenever the recorded line does. */
    pointCount: number;
}

export type SessionDependencies = Pick<Gateways, 'clock' | 'pedometer'>;

/** Stands in for the checkpoint of a log that has none yet. */
function createInitialCheckpoint({ startedAtMs }: RecordingHeader): RecordingCheckpoint {
    return {
        status: 'recording',
        activeUntilMs: startedAtMs,
        resumedAtMs: startedAtMs,
        completedDurationMs: 0,
        clockOffsetMs: 0,
        fixOffsetMs: 0,
        guide: INITIAL_GUIDE_STATE,
        steps: INITIAL_STEP_STATE,
    };
}

/** One recording in memory. Its times are those of `SteadyClock`. */
export class RecordingSession {
    readonly header: RecordingHeader;
    status: RecordingStatus;
    private readonly clock: SteadyClock;
    private readonly fixTimes: FixTimeCorrector;
    private readonly track: TrackRecorder;
    private readonly guide: RouteGuide | null;
    private readonly steps: StepCounter | null;
    private activeUntilMs: number;
    private resumedAtMs: number;
    private completedDurationMs: number;
    private reportedSpeedMps: number | null = null;
    private newFixes: AccurateFix[] = [];
    private lastCheckpoint: RecordingCheckpoint | null = null;

    constructor(
        { clock, pedometer }: SessionDependencies,
        stored: StoredRecording,
        onStepsChange: () => void,
    ) {
        const { header, entries, lastFix } = stored;
        const checkpoint = stored.checkpoint ?? createInitialCheckpoint(header);
        const isSegmentOpen =
            checkpoint.status === 'recording' && !!lastFix && lastFix.t >= checkpoint.resumedAtMs;
        this.header = header;
        this.status = checkpoint.status;
        this.activeUntilMs = Math.max(checkpoint.activeUntilMs, isSegmentOpen ? lastFix.t : 0);
        this.resumedAtMs = checkpoint.resumedAtMs;
        this.completedDurationMs = checkpoint.completedDurationMs;
        this.clock = new SteadyClock(clock, checkpoint.clockOffsetMs, this.activeUntilMs);
        this.fixTimes = new FixTimeCorrector(checkpoint.fixOffsetMs);
        this.track = new TrackRecorder(entries, isSegmentOpen ? lastFix : null);
        this.guide = header.route && new RouteGuide(header.route.path, checkpoint.guide);
        this.steps =
            header.kind === 'hike'
                ? new StepCounter(pedometer, checkpoint.steps, onStepsChange)
                : null;
    }

    /** The time since the recording was last known to run. */
    getInactiveMs(): number {
        return this.clock.getTimeMs() - this.activeUntilMs;
    }

    getDurationMs(): number {
        const isRunning = this.status === 'recording';
        return (
            this.completedDurationMs + (isRunning ? this.clock.getTimeMs() - this.resumedAtMs : 0)
        );
    }

    getSegments(): TrackSegment[] {
        return this.track.getSegments();
    }

    async startCountingSteps(): Promise<void> {
        await this.steps?.startInterval(this.convertToTimeOfDay(this.resumedAtMs));
    }

    handleBackground(): void {
        this.steps?.handleBackground();
    }

    async resume(): Promise<void> {
        this.status = 'recording';
        this.resumedAtMs = this.clock.getTimeMs();
        await this.startCountingSteps();
    }

    pause(): Promise<void> {
        return this.endInterval('paused', this.clock.getTimeMs());
    }

    /** Ends the interval where the killed process left it. */
    interrupt(): Promise<void> {
        this.steps?.markPartial();
        return this.endInterval('interrupted', this.activeUntilMs);
    }

    /** Returns the way back to the route when an off-trail warning is due. */
    addFixes(fixes: readonly Fix[]): RouteOffset | null {
        let isWarningDue = false;
        for (const fix of this.fixTimes.correctFixes(fixes, this.clock.getTimeMs())) {
            // An earlier fix is a cached one, or was taken during a pause.
            if (fix.t >= this.resumedAtMs) {
                isWarningDue = this.addFix(fix) || isWarningDue;
            }
        }
        return isWarningDue ? this.getOffTrail() : null;
    }

    /** Returns what has to be stored since the previous call. */
    takeChanges(isCheckpointForced: boolean): RecordingChanges {
        const checkpoint = this.createCheckpoint();
        const last = this.lastCheckpoint;
        const isCheckpointDue =
            isCheckpointForced ||
            checkpoint.guide.offTrail !== last?.guide.offTrail ||
            checkpoint.activeUntilMs - last.activeUntilMs >= CHECKPOINT_INTERVAL_MS;
        this.lastCheckpoint = isCheckpointDue ? checkpoint : last;
        return {
            checkpoint: isCheckpointDue ? checkpoint : null,
            entries: this.track.takeNewEntries(),
            fixes: this.newFixes.splice(0),
        };
    }

    getLiveActivity(): LiveActivity {
        const { id, kind, route } = this.header;
        return {
            id,
            kind,
            route,
            status: this.status,
            distanceM: this.track.distanceM,
            speedKmh: (this.reportedSpeedMps ?? this.track.estimateSpeedMps()) * KMH_PER_MPS,
            ...this.getStepFigures(),
            remainingM: this.guide?.getRemainingM() ?? null,
            offTrail: this.getOffTrail(),
            pointCount: this.track.pointCount,
        };
    }

    createRecord(): ActivityRecord {
        const { id, kind, route, startedAtMs, utcOffsetMinutes } = this.header;
        const details = {
            id,
            kind,
            trailId: route?.id ?? null,
            routeName: route?.name ?? null,
            startedAt: new Date(startedAtMs).toISOString(),
            endedAt: new Date(this.activeUntilMs).toISOString(),
            utcOffsetMinutes,
            durationS: Math.round(this.getDurationMs() / SECOND_MS),
            ...this.getStepFigures(),
        };
        return createRecord(details, this.getSegments());
    }

    /** Returns true when an off-trail warning is due. */
    private addFix(fix: Fix): boolean {
        const { pointCount, distanceM } = this.track;
        const acceptedFixes = this.track.addFix(fix);
        const lastPoint = this.track.getLastPoint();
        if (lastPoint && this.track.pointCount > pointCount) {
            this.guide?.advanceProgress(lastPoint, this.track.distanceM - distanceM);
        }
        if (acceptedFixes.length > 0) {
            this.reportedSpeedMps = fix.speedMps;
            this.newFixes.push(...acceptedFixes);
        }
        return acceptedFixes.map((acceptedFix) => this.guide?.checkFix(acceptedFix)).includes(true);
    }

    private async endInterval(status: RecordingStatus, endedAtMs: number): Promise<void> {
        this.status = status;
        this.activeUntilMs = endedAtMs;
        this.completedDurationMs += Math.max(0, endedAtMs - this.resumedAtMs);
        this.reportedSpeedMps = null;
        this.track.endSegment();
        await this.steps?.endInterval(this.convertToTimeOfDay(endedAtMs));
    }

    /** Null between segments, when the last checked fix may be far behind. */
    private getOffTrail(): RouteOffset | null {
        return this.track.lastFix && (this.guide?.warnedOffset ?? null);
    }

    private getStepFigures(): Pick<LiveActivity, 'steps' | 'isStepCountPartial'> {
        const steps = this.steps?.getCount() ?? null;
        return { steps, isStepCountPartial: steps !== null && !!this.steps?.state.isPartial };
    }

    private convertToTimeOfDay(timeMs: number): number {
        return timeMs - this.clock.offsetMs;
    }

    private createCheckpoint(): RecordingCheckpoint {
        const nowMs = this.clock.getTimeMs();
        return {
            status: this.status,
            activeUntilMs: this.status === 'recording' ? nowMs : this.activeUntilMs,
            resumedAtMs: this.resumedAtMs,
            completedDurationMs: this.completedDurationMs,
            clockOffsetMs: this.clock.offsetMs,
            fixOffsetMs: this.fixTimes.offsetMs,
            guide: this.guide?.state ?? INITIAL_GUIDE_STATE,
            steps: this.steps?.state ?? INITIAL_STEP_STATE,
        };
    }
}
