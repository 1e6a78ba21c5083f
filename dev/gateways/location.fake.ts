import type { Coordinate } from '@waypost/common';

import type { Fix } from '../../app/src/domain/fix';
import type { Listener, Unsubscribe } from '../../app/src/domain/observableValue';
import type {
    LocationAccess,
    LocationGateway,
    LocationTaskHandler,
    LocationUpdateOptions,
} from '../../app/src/gateways/location.gateway';
import { haltProcess } from './accessDisk';
import type { FakeDisk } from './fakeDisk';
import type { FakeEnvironment } from './fakeEnvironment';

export type FixFields = Coordinate & Partial<Fix>;

/** Completes `fields` as a good outdoor fix. */
export function createFix(fields: FixFields & { t: number }): Fix {
    return { accuracyM: 10, altitudeM: null, speedMps: null, isMocked: false, ...fields };
}

/** What the operating system keeps when the app's process dies. */
interface SystemState {
    lastFix: Fix | null;
    updateIntervalMs: number | null;
}

const systemStates = new WeakMap<FakeDisk, SystemState>();

export class FakeLocationGateway implements LocationGateway {
    /** The phone-wide location switch. */
    isServiceEnabled = true;
    /** When false, `getCurrentFix` never resolves and a new watcher gets no first fix. */
    hasSignal = true;
    /** How often this process has started or restarted the updates. */
    startCount = 0;
    private readonly system: SystemState;
    private readonly watchers = new Set<Listener<Fix>>();
    private taskHandler: LocationTaskHandler | null = null;

    constructor(private readonly environment: FakeEnvironment) {
        this.system = systemStates.get(environment.disk) ?? {
            lastFix: null,
            updateIntervalMs: null,
        };
        systemStates.set(environment.disk, this.system);
    }

    /** Null when the background task's updates are not running. */
    get updateIntervalMs(): number | null {
        return this.system.updateIntervalMs;
    }

    get watcherCount(): number {
        return this.watchers.size;
    }

    /** The stand-in for `defineLocationTask`. */
    setTaskHandler(taskHandler: LocationTaskHandler): void {
        this.taskHandler = taskHandler;
    }

    /** Moves the phone and reports one fix, at the current time unless `fields` has a `t`. */
    setPosition(fields: FixFields): Promise<void> {
        return this.emitFixes([createFix({ t: this.environment.clock.getTimeMs(), ...fields })]);
    }

    /** Reports one batch, and resolves when the background task has handled it. */
    async emitFixes(fixes: readonly Fix[]): Promise<void> {
        this.system.lastFix = fixes.at(-1) ?? this.system.lastFix;
        if (!this.canLocate()) {
            return;
        }
        if (this.environment.lifecycle.isInForeground()) {
            fixes.forEach((fix) => this.watchers.forEach((watcher) => watcher(fix)));
        }
        if (this.system.updateIntervalMs !== null) {
            await this.taskHandler?.([...fixes]);
        }
    }

    async getAccess(): Promise<LocationAccess> {
        const { permissions } = this.environment;
        const foreground = permissions.getStatus('location');
        const background = permissions.getStatus('backgroundLocation');
        const isGranted = foreground === 'granted';
        return {
            foreground,
            background: background === 'granted' && !isGranted ? foreground : background,
            isPrecise:
                isGranted &&
                !['denied', 'blocked'].includes(permissions.getStatus('preciseLocation')),
            isServiceEnabled: this.isServiceEnabled,
        };
    }

    async requestForegroundPermission(): Promise<void> {
        const { eventLog, permissions } = this.environment;
        eventLog.addEvent('permission', `Location: ${permissions.requestPermission('location')}`);
    }

    async requestBackgroundPermission(): Promise<void> {
        const { eventLog, permissions } = this.environment;
        if (permissions.getStatus('location') !== 'granted') {
            throw new Error('the foreground permission must be granted before the background one');
        }
        const status = permissions.requestPermission('backgroundLocation');
        eventLog.addEvent('permission', `Always location: ${status}`);
    }

    async getCurrentFix(): Promise<Fix> {
        this.assertCanLocate();
        return this.readReceiver() ?? haltProcess();
    }

    async getLastKnownFix(): Promise<Fix | null> {
        this.assertCanLocate();
        return this.system.lastFix;
    }

    async watchFixes(listener: Listener<Fix>): Promise<Unsubscribe> {
        this.assertCanLocate();
        this.watchers.add(listener);
        const fix = this.readReceiver();
        if (fix) {
            listener(fix);
        }
        return () => this.watchers.delete(listener);
    }

    async startUpdates({ intervalMs }: LocationUpdateOptions): Promise<void> {
        this.assertCanLocate();
        if (!this.environment.lifecycle.isInForeground()) {
            throw new Error('location updates cannot start while the app is in the background');
        }
        this.startCount += 1;
        this.setUpdateInterval(intervalMs);
    }

    async stopUpdates(): Promise<void> {
        this.setUpdateInterval(null);
    }

    private setUpdateInterval(intervalMs: number | null): void {
        if (intervalMs !== this.system.updateIntervalMs && !this.environment.isKilled) {
            this.system.updateIntervalMs = intervalMs;
            this.environment.eventLog.addEvent(
                'location',
                intervalMs === null ? 'Updates stopped' : `Updates every ${intervalMs / 1000} s`,
            );
        }
    }

    private readReceiver(): Fix | null {
        const { lastFix } = this.system;
        return this.hasSignal && lastFix
            ? { ...lastFix, t: this.environment.clock.getTimeMs() }
            : null;
    }

    private canLocate(): boolean {
        const isGranted = this.environment.permissions.getStatus('location') === 'granted';
        return isGranted && this.isServiceEnabled;
    }

    private assertCanLocate(): void {
        if (!this.canLocate()) {
            throw new Error('location needs the foreground permission and location services');
        }
    }
}
