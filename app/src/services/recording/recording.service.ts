import { Mutex } from 'async-mutex';

import type { Fix } from '../../domain/fix';
import { ObservableValue } from '../../domain/observableValue';
import type {
    ActivityKind,
    ActivityRecord,
    ActivityRoute,
    TrackSegment,
} from '../../domain/recording/activityRecord';
import { getLocalUtcOffsetMinutes, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { Gateways } from '../../gateways/gateways';
import { RecordingStorage, type StoredRecording } from '../../storage/recording.storage';
import { generateId } from '../generateId';
import type { JournalService } from '../journal/journal.service';
import type { FixConsumer } from '../location/backgroundUpdates';
import type { LocationService } from '../location/location.service';
import { OffTrailNotifier, type NotifierDependencies } from './offTrailNotifier';
import { RecordingSession, type LiveActivity, type SessionDependencies } from './recordingSession';

const FIX_INTERVAL_MS = SECOND_MS;
/** After a background relaunch within this time, the line and the duration continue unbroken. */
const MAX_UNBROKEN_GAP_MS = 2 * MINUTE_MS;
/** After a longer gap the activity may be over, so the recording waits for the user. */
const MAX_AUTOMATIC_RESUME_GAP_MS = HOUR_MS;

export interface RecordingState {
    activity: LiveActivity | null;
    /** True while the latest points exist only in memory, as when the disk is full. */
    hasStorageFailure: boolean;
}

type RecordingDependencies = SessionDependencies &
    NotifierDependencies &
    Pick<Gateways, 'fileStorage' | 'lifecycle' | 'system'> & {
        journal: JournalService;
        locationService: LocationService;
    };

/** Records one hike or ride at a time from the background location task. */
export class RecordingService {
    readonly state = new ObservableValue<RecordingState>({
        activity: null,
        hasStorageFailure: false,
    });
    private readonly storage: RecordingStorage;
    private readonly notifier: OffTrailNotifier;
    private readonly fixConsumer: FixConsumer;
    private readonly mutex = new Mutex();
    private session: RecordingSession | null = null;
    private isRestored = false;

    constructor(private readonly dependencies: RecordingDependencies) {
        this.storage = new RecordingStorage(dependencies.fileStorage);
        this.notifier = new OffTrailNotifier(dependencies);
        this.fixConsumer = dependencies.locationService.registerConsumer((fixes) =>
            this.handleFixes(fixes),
        );
    }

    async initialize(): Promise<void> {
        this.dependencies.lifecycle.onForegroundChange((isInForeground) => {
            this.handleForegroundChange(isInForeground).catch(console.error);
        });
        await this.fixConsumer.setDemand('unknown');
        await this.mutex.runExclusive(() => this.restoreSession());
    }

    /** Rejects when a recording is in progress or the new one cannot be stored. */
    startRecording(kind: ActivityKind, route: ActivityRoute | null = null): Promise<void> {
        return this.runRestored(async () => {
            if (this.session) {
                throw new Error(`recording ${this.session.header.id} must end before a new one`);
            }
            const startedAtMs = this.dependencies.clock.getTimeMs();
            const header = {
                id: generateId(this.dependencies.system),
                kind,
                route: route && { id: route.id, name: route.name, path: route.path },
                startedAtMs,
                utcOffsetMinutes: getLocalUtcOffsetMinutes(startedAtMs),
            };
            await this.storage.create(header);
            const session = this.openSession({
                header,
                checkpoint: null,
                entries: [],
                lastFix: null,
            });
            await session.startCountingSteps();
            await this.commitStatus(session);
        });
    }

    pauseRecording(): Promise<void> {
        return this.runRestored(() => this.pauseSession());
    }

    resumeRecording(): Promise<void> {
        return this.runRestored(async () => {
            if (this.session && this.session.status !== 'recording') {
                await this.session.resume();
                await this.commitStatus(this.session);
            }
        });
    }

    /** Moves the recording to the journal. When that rejects, the recording stays, paused. */
    saveRecording(): Promise<ActivityRecord> {
        return this.runRestored(async () => {
            if (!this.session) {
                throw new Error('saveRecording needs a recording in progress');
            }
            await this.pauseSession();
            const record = this.session.createRecord();
            await this.dependencies.journal.saveRecord(record);
            await this.closeSession();
            return record;
        });
    }

    discardRecording(): Promise<void> {
        return this.runRestored(async () => {
            await this.pauseSession();
            await this.closeSession();
        });
    }

    /** Excludes pauses. It grows without fixes, so it is not part of `state`. */
    getDurationMs(): number {
        return this.session?.getDurationMs() ?? 0;
    }

    /** The recorded line. It is too large to copy into `state` on each fix. */
    getSegments(): TrackSegment[] {
        return this.session?.getSegments() ?? [];
    }

    private handleFixes(fixes: readonly Fix[]): Promise<void> {
        return this.runRestored(async () => {
            const { session } = this;
            if (session?.status !== 'recording') {
                return;
            }
            const previous = this.state.get();
            const warning = session.addFixes(fixes);
            if (warning) {
                await this.notifier.showWarning(session.header.kind, warning);
            }
            await this.commitChanges(session, previous.hasStorageFailure);
            if (previous.activity?.offTrail && !this.state.get().activity?.offTrail) {
                await this.notifier.dismissWarning();
            }
        });
    }

    private handleForegroundChange(isInForeground: boolean): Promise<void> {
        return this.runRestored(async () => {
            if (this.session?.status === 'recording' && !isInForeground) {
                this.session.handleBackground();
                await this.commitChanges(this.session, true);
            }
        });
    }

    /** Storage is unreadable before a phone's first unlock, so each operation retries the read. */
    private runRestored<Result>(operation: () => Promise<Result>): Promise<Result> {
        return this.mutex.runExclusive(async () => {
            await this.restoreSession();
            return operation();
        });
    }

    private async restoreSession(): Promise<void> {
        if (this.isRestored) {
            return;
        }
        const stored = await this.storage.read();
        if (!stored) {
            await this.fixConsumer.setDemand(null);
        } else if (await this.dependencies.journal.hasRecord(stored.header.id)) {
            // The process was killed between saving the record and clearing the recording.
            await this.closeSession();
        } else {
            const session = this.openSession(stored);
            if (session.status === 'recording') {
                await this.recoverFromKill(session);
            }
            await this.commitStatus(session);
        }
        this.isRestored = true;
    }

    /** In the background nobody can choose between Resume and Save, so the recording goes on. */
    private async recoverFromKill(session: RecordingSession): Promise<void> {
        const gapMs = session.getInactiveMs();
        if (this.dependencies.lifecycle.isInForeground() || gapMs > MAX_AUTOMATIC_RESUME_GAP_MS) {
            await session.interrupt();
        } else if (gapMs > MAX_UNBROKEN_GAP_MS) {
            await session.interrupt();
            await session.resume();
        } else {
            session.handleBackground();
            await session.startCountingSteps();
        }
    }

    private openSession(stored: StoredRecording): RecordingSession {
        const session = new RecordingSession(this.dependencies, stored, () =>
            this.state.update({ activity: session.getLiveActivity() }),
        );
        this.session = session;
        return session;
    }

    private async pauseSession(): Promise<void> {
        if (this.session?.status === 'recording') {
            await this.session.pause();
            await this.commitStatus(this.session);
            await this.notifier.dismissWarning();
        }
    }

    private async closeSession(): Promise<void> {
        await this.storage.clear();
        this.session = null;
        this.state.set({ activity: null, hasStorageFailure: false });
        await this.fixConsumer.setDemand(null);
    }

    private async commitStatus(session: RecordingSession): Promise<void> {
        await this.commitChanges(session, true);
        await this.fixConsumer.setDemand(session.status === 'recording' ? FIX_INTERVAL_MS : null);
    }

    private async commitChanges(
        session: RecordingSession,
        isCheckpointForced: boolean,
    ): Promise<void> {
        const hasStorageFailure = await this.storage
            .append(session.takeChanges(isCheckpointForced))
            .then(
                () => false,
                () => true,
            );
        this.state.set({ activity: session.getLiveActivity(), hasStorageFailure });
    }
}
