import { mobileNumberSchema, tripPlanSchema, type TripPlan } from '@waypost/common';
import { Mutex } from 'async-mutex';

import { ObservableValue } from '../../domain/observableValue';
import { shiftTripPlan } from '../../domain/tracking/returnTime';
import { POINT_INTERVAL_MS, RENEWAL_WINDOW_MS } from '../../domain/tracking/schedule';
import type { Gateways } from '../../gateways/gateways';
import type { Session } from '../../storage/tracking.storage';
import { generateId } from '../generateId';
import type { FixConsumer } from '../location/backgroundUpdates';
import type { SettingsService } from '../settings.service';
import {
    ReadinessMonitor,
    type ReadinessDependencies,
    type ReadinessIssue,
} from './readinessMonitor';
import { TrackingReminders, type ReminderDependencies } from './trackingReminders';
import { getExpiryMs, TrackingRepository } from './trackingRepository';
import { TrackingRunner, type RunnerDependencies } from './trackingRunner';
import { createTrackingState, type TrackingState, type TrackingStatus } from './trackingState';

export interface StartOptions {
    /** As the user typed or pasted it. */
    phone: string;
    tripPlan?: TripPlan;
    isRetentionExtended?: boolean;
}

export type StartResult =
    'started' | 'alreadyActive' | 'invalidPhone' | 'notAlways' | 'locationOff' | 'storageFailed';

type TrackingDependencies = ReadinessDependencies &
    ReminderDependencies &
    RunnerDependencies &
    Pick<Gateways, 'keyValueStorage' | 'lifecycle' | 'network' | 'system'> & {
        settings: SettingsService;
    };

/** Hiker tracking: the user's commands, and the events that make `TrackingRunner` run. */
export class TrackingService {
    readonly state: ObservableValue<TrackingState>;
    private readonly repository: TrackingRepository;
    private readonly readiness: ReadinessMonitor;
    private readonly reminders: TrackingReminders;
    private readonly runner: TrackingRunner;
    private readonly fixConsumer: FixConsumer;
    private readonly startMutex = new Mutex();
    private readonly reminderMutex = new Mutex();
    private appliedStatus: TrackingStatus | null = null;

    constructor(private readonly dependencies: TrackingDependencies) {
        this.repository = new TrackingRepository(dependencies);
        this.readiness = new ReadinessMonitor(dependencies);
        this.reminders = new TrackingReminders(dependencies);
        this.runner = new TrackingRunner(
            dependencies,
            this.repository,
            this.readiness,
            () => this.applyStatus(),
            () => this.rescheduleRemindersIfDue(),
        );
        this.fixConsumer = dependencies.locationService.registerConsumer((fixes) =>
            this.runner.run({ fixes }),
        );
        this.state = new ObservableValue(this.createState());
        this.repository.changes.subscribe(() => this.state.set(this.createState()));
        this.readiness.status.subscribe((device) => this.state.update({ device }));
    }

    async initialize(): Promise<void> {
        const { battery, lifecycle, network, settings } = this.dependencies;
        lifecycle.onForegroundChange((isInForeground) => {
            if (isInForeground) {
                this.refresh().catch(console.error);
            }
        });
        network.onReconnect(() => this.runner.runDetached({ isUrgent: this.hasUnsentData() }));
        battery.onChange(() => {
            void this.readiness.refreshBattery().then(() => this.runner.runDetached());
        });
        settings.onLanguageChange(() => void this.syncReminders());
        if (lifecycle.isInForeground()) {
            await this.refresh();
        } else {
            await this.runner.checkExpiry();
            this.runner.runDetached();
        }
    }

    /** Reads the session and the phone's settings again, and retries whatever has failed. */
    async refresh(): Promise<void> {
        await this.runner.checkExpiry();
        const { session, isDeletionPending } = this.state.get();
        this.runner.runDetached({ isUrgent: session?.hasUploadFailure ?? isDeletionPending });
        await Promise.all([
            this.readiness.refreshBattery(),
            this.readiness.refreshNotifications(),
            this.syncReminders(),
        ]);
    }

    /** Resolves once the session is stored. Registration follows, now or on reconnection. */
    start(options: StartOptions): Promise<StartResult> {
        return this.startMutex.runExclusive(() => this.startSession(options));
    }

    /** Deletes the phone's data now, and the server's as soon as it can be reached. */
    async stop(): Promise<void> {
        if (!(await this.repository.load())) {
            throw new Error('tracking cannot stop while its storage is unreadable');
        }
        this.repository.stopSessions();
        await this.repository.save();
        await this.applyStatus();
        this.runner.runDetached({ isUrgent: true });
    }

    /** Tracks for 24 hours from now. Does nothing while more than `RENEWAL_WINDOW_MS` remains. */
    async renew(): Promise<void> {
        await this.runner.checkExpiry();
        const { timeMs } = this.repository.readClock();
        const sessions = this.repository.record.active?.sessions;
        if (!sessions?.every((session) => getExpiryMs(session) - timeMs <= RENEWAL_WINDOW_MS)) {
            return;
        }
        this.repository.updateActive({ sessions: [...sessions, this.createSession(timeMs)] });
        await this.saveAndSend();
    }

    /** Does nothing without an active session. */
    async updateTripPlan(tripPlan: TripPlan): Promise<void> {
        const { offsetMs } = this.repository.readClock();
        const { active } = this.repository.record;
        if (!active) {
            return;
        }
        this.repository.updateActive({
            tripPlan: shiftTripPlan(tripPlanSchema.parse(tripPlan), offsetMs),
            sessions: active.sessions.map((session) => ({ ...session, hasUnsentTripPlan: true })),
        });
        await this.saveAndSend();
    }

    uploadNow(): Promise<void> {
        return this.runner.run({ isUrgent: true });
    }

    /** Shows the system's dialogs. Resolves true when "Always" location is granted. */
    requestPermissions(): Promise<boolean> {
        return this.readiness.requestPermissions();
    }

    async resolveReadinessIssue(issue: ReadinessIssue): Promise<void> {
        await this.readiness.resolveIssue(issue);
        await this.syncReminders();
    }

    private async startSession(options: StartOptions): Promise<StartResult> {
        const { locationService } = this.dependencies;
        const phone = mobileNumberSchema.safeParse(options.phone).data;
        const tripPlan = tripPlanSchema.parse(options.tripPlan ?? {});
        if (!phone) {
            return 'invalidPhone';
        }
        const access = await locationService.refreshAccess();
        if (!access.isServiceEnabled) {
            return 'locationOff';
        }
        if (access.background !== 'granted') {
            return 'notAlways';
        }
        if (!(await this.runner.checkExpiry())) {
            return 'storageFailed';
        }
        if (this.repository.record.active) {
            return 'alreadyActive';
        }
        const clock = this.repository.readClock();
        try {
            await this.repository.startSession({
                phone,
                tripPlan,
                isRetentionExtended: options.isRetentionExtended ?? false,
                sessions: [this.createSession(clock.timeMs)],
                clock,
                sampler: { nextPointAtMs: clock.timeMs, firstLaggingFix: null },
                nextUploadAtMs: clock.timeMs,
                failureCount: 0,
                isBatteryLow: false,
            });
        } catch {
            return 'storageFailed';
        }
        await this.applyStatus();
        this.runner.runDetached();
        // The task's first fix can take a whole interval.
        void locationService
            .getCurrentFix()
            .then((fix) => fix && this.runner.runDetached({ fixes: [fix] }));
        return 'started';
    }

    private async rescheduleRemindersIfDue(): Promise<void> {
        if (this.state.get().session && this.reminders.isReschedulingDue()) {
            await this.syncReminders();
        }
    }

    private createSession(startedAtMs: number): Session {
        return {
            id: generateId(this.dependencies.system),
            startedAtMs,
            isRegistered: false,
            hasUnsentTripPlan: false,
            lastUploadAtMs: null,
            lastPositionUploadAtMs: null,
        };
    }

    private createState(): TrackingState {
        return createTrackingState(this.repository, this.readiness.status.get());
    }

    private hasUnsentData(): boolean {
        const { session, isDeletionPending } = this.state.get();
        const hasBacklog = session && (session.hasUploadFailure || session.queuedPointCount > 0);
        return hasBacklog || isDeletionPending;
    }

    private async saveAndSend(): Promise<void> {
        await this.repository.save();
        await this.syncReminders();
        this.runner.runDetached({ isUrgent: true });
    }

    /** Makes location updates and reminders follow a change of status. */
    private async applyStatus(): Promise<void> {
        const { status } = this.state.get();
        const previousStatus = this.appliedStatus;
        if (status === previousStatus) {
            return;
        }
        this.appliedStatus = status;
        const inactiveDemand = status === 'unavailable' ? 'unknown' : null;
        await this.fixConsumer.setDemand(status === 'active' ? POINT_INTERVAL_MS : inactiveDemand);
        // A launch for the location task finds its reminders already scheduled.
        if (previousStatus !== null) {
            await this.syncReminders({ hasJustExpired: status === 'expired' });
        }
    }

    /** Never rejects: tracking works without its reminders. */
    private syncReminders({ hasJustExpired = false } = {}): Promise<void> {
        return this.reminderMutex
            .runExclusive(async () => {
                const { status, session } = this.state.get();
                if (session) {
                    await this.reminders.scheduleReminders(session);
                } else if (status === 'stopped' || status === 'expired') {
                    await this.reminders.cancelReminders();
                }
                if (hasJustExpired && !this.dependencies.lifecycle.isInForeground()) {
                    await this.reminders.showExpiredNotice();
                }
            })
            .catch(console.error);
    }
}
