import type { Unsubscribe } from '../../domain/observableValue';
import type { PedometerGateway } from '../../gateways/pedometer.gateway';
import type { RecordingCheckpoint } from '../../storage/recording.storage';

type StepState = RecordingCheckpoint['steps'];

export const INITIAL_STEP_STATE: StepState = {
    completedCount: null,
    interval: null,
    isPartial: false,
};

/** Counts the steps of the intervals in which a hike is not paused. Times are times of day. */
export class StepCounter {
    private stopWatching: Unsubscribe | null = null;

    constructor(
        private readonly pedometer: PedometerGateway,
        public state: StepState,
        private readonly onChange: () => void,
    ) {}

    /** Null when no interval had the motion permission. */
    getCount(): number | null {
        const { completedCount, interval } = this.state;
        return interval ? (completedCount ?? 0) + interval.count : completedCount;
    }

    /** Starts an interval, or continues the one that an earlier process left open. */
    async startInterval(startedAtMs: number): Promise<void> {
        const permission = await this.pedometer.getPermission().catch(() => null);
        if (permission !== 'granted') {
            this.markPartial();
            return;
        }
        const interval = this.state.interval ?? { startedAtMs, count: 0 };
        this.state = { ...this.state, interval };
        this.stopWatching = this.pedometer.watchSteps((stepCount) => {
            this.state = {
                ...this.state,
                interval: { ...interval, count: interval.count + stepCount },
            };
            this.onChange();
        });
    }

    async endInterval(endedAtMs: number): Promise<void> {
        this.stopWatching?.();
        this.stopWatching = null;
        const { completedCount, interval } = this.state;
        if (!interval) {
            return;
        }
        const historyCount = this.pedometer.hasHistory
            ? await this.pedometer.countSteps(interval.startedAtMs, endedAtMs).catch(() => 0)
            : 0;
        this.state = {
            ...this.state,
            completedCount: (completedCount ?? 0) + Math.max(interval.count, historyCount),
            interval: null,
        };
    }

    /** Watching stops in the background, and only a history can fill that gap. */
    handleBackground(): void {
        if (!this.pedometer.hasHistory) {
            this.markPartial();
        }
    }

    markPartial(): void {
        this.state = { ...this.state, isPartial: true };
    }
}
