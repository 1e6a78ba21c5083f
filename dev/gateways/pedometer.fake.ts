import { Emitter, type Listener, type Unsubscribe } from '../../app/src/domain/observableValue';
import { sumBy } from '../../app/src/domain/recording/activityFigures';
import type { PedometerGateway } from '../../app/src/gateways/pedometer.gateway';
import type { PermissionStatus } from '../../app/src/gateways/permission';
import type { FakeDisk } from './fakeDisk';
import type { FakeEnvironment } from './fakeEnvironment';

interface StepSample {
    timeMs: number;
    stepCount: number;
}

/** The system's step history outlives an app process. */
const histories = new WeakMap<FakeDisk, StepSample[]>();

/** Behaves like iOS. With `hasHistory` false it behaves like an Android phone that loses steps. */
export class FakePedometerGateway implements PedometerGateway {
    hasHistory = true;
    private readonly history: StepSample[];
    private readonly newSteps = new Emitter<number>();

    constructor(private readonly environment: FakeEnvironment) {
        this.history = histories.get(environment.disk) ?? [];
        histories.set(environment.disk, this.history);
    }

    /** The user has just taken `stepCount` steps. */
    addSteps(stepCount: number): void {
        this.history.push({ timeMs: this.environment.clock.getTimeMs(), stepCount });
        this.newSteps.emit(stepCount);
    }

    async getPermission(): Promise<PermissionStatus> {
        return this.environment.permissions.getStatus('motion');
    }

    async requestPermission(): Promise<PermissionStatus> {
        const status = this.environment.permissions.requestPermission('motion');
        this.environment.eventLog.addEvent('permission', `Motion: ${status}`);
        return status;
    }

    async countSteps(startMs: number, endMs: number): Promise<number> {
        if (!this.hasHistory || startMs > endMs) {
            throw new Error(`no step history from startMs ${startMs} to endMs ${endMs}`);
        }
        return sumBy(
            this.history.filter(({ timeMs }) => timeMs > startMs && timeMs <= endMs),
            ({ stepCount }) => stepCount,
        );
    }

    watchSteps(listener: Listener<number>): Unsubscribe {
        let totalCount = 0;
        return this.newSteps.subscribe((stepCount) => {
            const isInForeground = this.environment.lifecycle.isInForeground();
            totalCount += isInForeground || this.hasHistory ? stepCount : 0;
            if (isInForeground) {
                listener(totalCount);
            }
        });
    }
}
