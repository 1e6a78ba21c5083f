import { Mutex } from 'async-mutex';

import type { Fix } from '../../domain/fix';
import { samplePoints } from '../../domain/tracking/samplePoints';
import type { CancelTimer, ClockGateway } from '../../gateways/clock.gateway';
import type { ApiClient } from '../apiClient';
import { isBatteryLow, type ReadinessMonitor } from './readinessMonitor';
import { SessionDeleter } from './sessionDeleter';
import { TrackingApi } from './trackingApi';
import { getExpiryMs, type TrackingRepository } from './trackingRepository';
import { TrackingUploader } from './trackingUploader';

export interface RunnerDependencies {
    apiClient: ApiClient;
    clock: ClockGateway;
}

export interface RunOptions {
    fixes?: readonly Fix[];
    /** Sends what is waiting now, whatever the schedule or the backoff says. */
    isUrgent?: boolean;
}

/**
 * Does whatever is due: expiry, storing points, uploads and deletions. Android pauses timers in the
 * background, so every due time is stored and each location callback runs this too.
 */
export class TrackingRunner {
    private readonly uploader: TrackingUploader;
    private readonly deleter: SessionDeleter;
    /** One request at a time, so that a deletion never overtakes its session's registration. */
    private readonly networkMutex = new Mutex();
    private cancelTimer: CancelTimer | null = null;

    constructor(
        private readonly dependencies: RunnerDependencies,
        private readonly repository: TrackingRepository,
        private readonly readiness: ReadinessMonitor,
        /** Called after each step that can end or discover a session. */
        private readonly applyStatus: () => Promise<void>,
        private readonly onRunEnd: () => Promise<void>,
    ) {
        const api = new TrackingApi(dependencies.apiClient);
        this.uploader = new TrackingUploader(api, repository, readiness);
        this.deleter = new SessionDeleter(api, repository, dependencies.clock);
    }

    /** The part of `run` that needs no network. Resolves false when storage cannot be read. */
    async checkExpiry(): Promise<boolean> {
        const { repository } = this;
        const isLoaded = await repository.load();
        const { timeMs } = repository.readClock();
        const expiredSessions = (repository.record.active?.sessions ?? []).filter(
            (session) => getExpiryMs(session) <= timeMs,
        );
        expiredSessions.forEach(({ id }) => repository.expireSession(id));
        const { retainedSessions } = repository.record;
        const remainingSessions = retainedSessions.filter(({ untilMs }) => untilMs > timeMs);
        if (expiredSessions.length > 0 || remainingSessions.length < retainedSessions.length) {
            repository.updateRecord({ retainedSessions: remainingSessions });
            await repository.save();
        }
        await this.applyStatus();
        return isLoaded;
    }

    async run({ fixes = [], isUrgent = false }: RunOptions = {}): Promise<void> {
        if (!(await this.checkExpiry())) {
            return;
        }
        const hasNewPoints = await this.storePoints(fixes);
        if (hasNewPoints) {
            await this.readiness.refreshBattery();
        }
        const hasBatteryFallen = this.detectLowBattery();
        await this.networkMutex.runExclusive(async () => {
            await this.uploader.upload(isUrgent || hasBatteryFallen);
            await this.deleter.deleteSessions(isUrgent);
        });
        await this.applyStatus();
        this.scheduleNextRun();
        await this.onRunEnd();
    }

    runDetached(options?: RunOptions): void {
        this.run(options).catch(console.error);
    }

    private async storePoints(fixes: readonly Fix[]): Promise<boolean> {
        const { repository } = this;
        const clock = repository.readClock();
        const { active } = repository.record;
        if (!active) {
            return false;
        }
        const { sampler, points } = samplePoints(active.sampler, fixes, clock);
        repository.updateActive({ sampler });
        if (points.length > 0 || sampler.firstLaggingFix !== active.sampler.firstLaggingFix) {
            repository.queue.addPoints(points);
            await repository.save();
        }
        return points.length > 0;
    }

    /** True once each time that the battery falls to the low level. */
    private detectLowBattery(): boolean {
        const { battery } = this.readiness.status.get();
        const { active } = this.repository.record;
        if (!active || battery.percent === null) {
            return false;
        }
        this.repository.updateActive({ isBatteryLow: isBatteryLow(battery) });
        return isBatteryLow(battery) && !active.isBatteryLow;
    }

    private scheduleNextRun(): void {
        const { timeMs } = this.repository.readClock();
        const { active } = this.repository.record;
        const dueTimesMs = active
            ? [active.nextUploadAtMs, ...active.sessions.map(getExpiryMs)]
            : [];
        const delayMs = Math.min(
            this.deleter.getRetryDelayMs(),
            ...dueTimesMs.map((dueAtMs) => dueAtMs - timeMs),
        );
        this.cancelTimer?.();
        this.cancelTimer = Number.isFinite(delayMs)
            ? this.dependencies.clock.setTimer(() => this.runDetached(), delayMs)
            : null;
    }
}
