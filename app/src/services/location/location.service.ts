import { Mutex } from 'async-mutex';

import { sortUniqueFixes, type Fix } from '../../domain/fix';
import { ObservableValue, type Unsubscribe } from '../../domain/observableValue';
import { SECOND_MS } from '../../domain/time';
import type { Gateways } from '../../gateways/gateways';
import type { LocationAccess } from '../../gateways/location.gateway';
import {
    BackgroundUpdates,
    type BackgroundUpdatesDependencies,
    type FixConsumer,
    type FixHandler,
} from './backgroundUpdates';

export const CURRENT_FIX_TIMEOUT_MS = 10 * SECOND_MS;

export interface LocationState {
    access: LocationAccess;
    /** The latest fix from any source. It can be old, so show its age. */
    lastFix: Fix | null;
    /** True when a consumer needs background updates and the system refused to start them. */
    hasUpdateFailure: boolean;
}

type LocationDependencies = BackgroundUpdatesDependencies & Pick<Gateways, 'clock'>;

export function canLocate(access: LocationAccess): boolean {
    return access.foreground === 'granted' && access.isServiceEnabled;
}

export class LocationService {
    readonly state = new ObservableValue<LocationState>({
        access: {
            foreground: 'undetermined',
            background: 'undetermined',
            isPrecise: false,
            isServiceEnabled: true,
        },
        lastFix: null,
        hasUpdateFailure: false,
    });
    private readonly updates: BackgroundUpdates;
    private readonly watchTokens = new Set<object>();
    private readonly watchMutex = new Mutex();
    private stopWatching: Unsubscribe | null = null;

    constructor(private readonly dependencies: LocationDependencies) {
        this.updates = new BackgroundUpdates(dependencies, (hasUpdateFailure) =>
            this.state.update({ hasUpdateFailure }),
        );
    }

    /** Call after the consumers have declared their demands, or running updates would stop. */
    async initialize(): Promise<void> {
        this.dependencies.lifecycle.onForegroundChange((isInForeground) => {
            (isInForeground ? this.refreshAccess() : this.syncWatch()).catch(console.error);
        });
        await this.refreshAccess();
    }

    /** Reads the permissions again, and restarts whatever needs fixes. */
    async refreshAccess(): Promise<LocationAccess> {
        const access = await this.dependencies.location.getAccess();
        this.state.update({ access, ...(access.foreground !== 'granted' && { lastFix: null }) });
        await Promise.all([this.updates.restart(), this.syncWatch()]);
        return access;
    }

    async requestForegroundPermission(): Promise<LocationAccess> {
        await this.dependencies.location.requestForegroundPermission();
        return this.refreshAccess();
    }

    /** Requests "Always", after the foreground permission if that is missing. */
    async requestBackgroundPermission(): Promise<LocationAccess> {
        let { access } = this.state.get();
        if (access.foreground !== 'granted') {
            access = await this.requestForegroundPermission();
        }
        if (access.foreground !== 'granted') {
            return access;
        }
        await this.dependencies.location.requestBackgroundPermission();
        return this.refreshAccess();
    }

    /** Keeps `lastFix` current, whenever the app is in the foreground and has the permission. */
    watchPosition(): Unsubscribe {
        const token = {};
        this.watchTokens.add(token);
        this.syncWatch().catch(console.error);
        return () => {
            this.watchTokens.delete(token);
            this.syncWatch().catch(console.error);
        };
    }

    /**
     * Resolves a new fix, or after `timeoutMs` the last known one, which can be old.
     * Resolves null when there is neither. Never rejects and never requests a permission.
     */
    async getCurrentFix(timeoutMs = CURRENT_FIX_TIMEOUT_MS): Promise<Fix | null> {
        const { clock, location } = this.dependencies;
        if (!canLocate(this.state.get().access)) {
            return null;
        }
        const currentFix = await new Promise<Fix | null>((resolve) => {
            const cancelTimeout = clock.setTimer(() => resolve(null), timeoutMs);
            void location
                .getCurrentFix()
                .then(resolve, () => resolve(null))
                .finally(cancelTimeout);
        });
        const lastFix =
            currentFix ??
            (await location.getLastKnownFix().catch(() => null)) ??
            this.state.get().lastFix;
        this.state.update({ lastFix });
        return lastFix;
    }

    /** Adds a consumer of the background task. It gets no fixes until it sets a demand. */
    registerConsumer(handleFixes: FixHandler): FixConsumer {
        return this.updates.registerConsumer(handleFixes);
    }

    /** The body of the background task. Never rejects. */
    async handleTaskFixes(fixes: readonly Fix[]): Promise<void> {
        const sortedFixes = sortUniqueFixes(fixes);
        const lastFix = sortedFixes.at(-1);
        if (lastFix) {
            this.state.update({ lastFix });
        }
        await this.updates.deliverFixes(sortedFixes);
    }

    private syncWatch(): Promise<void> {
        const { lifecycle, location } = this.dependencies;
        return this.watchMutex.runExclusive(async () => {
            const isNeeded =
                this.watchTokens.size > 0 &&
                lifecycle.isInForeground() &&
                canLocate(this.state.get().access);
            if (isNeeded) {
                this.stopWatching ??= await location.watchFixes((lastFix) =>
                    this.state.update({ lastFix }),
                );
            } else {
                this.stopWatching?.();
                this.stopWatching = null;
            }
        });
    }
}
