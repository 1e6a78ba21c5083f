import { Mutex } from 'async-mutex';

import { fillTileTemplate, findTileAddress, listCenterTiles } from '../../domain/map/tiles';
import { projectToWorld, type Camera } from '../../domain/map/viewport';
import { ObservableValue, type Unsubscribe } from '../../domain/observableValue';
import { DAY_MS, MINUTE_MS } from '../../domain/time';
import type { CancelTimer } from '../../gateways/clock.gateway';
import type { Gateways } from '../../gateways/gateways';
import type { TileOverlay } from '../../gateways/map.gateway';
import { REQUEST_TIMEOUT_MS } from '../apiClient';
import { TileCache } from './tileCache';

export interface TileState {
    /** False until a probe succeeds, because iOS overwrites cached tiles with error responses. */
    isServerReachable: boolean;
    /** The `{z}/{x}/{y}` of each cached tile. */
    cachedTileKeys: string[];
}

type TileDependencies = Pick<
    Gateways,
    'clock' | 'config' | 'fileStorage' | 'http' | 'lifecycle' | 'network'
>;

const PROBE_INTERVAL_MS = MINUTE_MS;
/** Open sea south of Lamma Island, which compresses to very few bytes. */
const PROBE_TILE = findTileAddress(projectToWorld({ lat: 22.16, lng: 114.08 }), 15);
const TILE_REFRESH_AGE_MS = 7 * DAY_MS;

/** Decides whether the map shows live tiles, cached tiles or neither, and maintains the cache. */
export class TileService {
    readonly state = new ObservableValue<TileState>({
        isServerReachable: false,
        cachedTileKeys: [],
    });
    private readonly cache: TileCache;
    private readonly cacheMutex = new Mutex();
    private readonly urlTemplate: string | null;
    private isProbing = false;
    private watcherCount = 0;
    private cancelProbeTimer: CancelTimer | null = null;

    constructor(private readonly dependencies: TileDependencies) {
        const { isNativeMapAvailable, tileUrlTemplate } = dependencies.config;
        this.urlTemplate = isNativeMapAvailable ? tileUrlTemplate : null;
        this.cache = new TileCache(dependencies);
    }

    async initialize(): Promise<void> {
        const { lifecycle, network } = this.dependencies;
        lifecycle.onForegroundChange(() => void this.refreshState());
        network.onReconnect(() => void this.refreshState());
        void this.refreshState();
    }

    /** Probes the server every minute until each caller has called the returned function. */
    watchServer(): Unsubscribe {
        this.watcherCount += 1;
        if (this.watcherCount === 1) {
            this.probePeriodically();
        }
        return () => {
            this.watcherCount -= 1;
            if (this.watcherCount === 0) {
                this.cancelProbeTimer?.();
            }
        };
    }

    /** Returns null when there is no tile to show at `camera`. */
    getTileOverlay(state: TileState, camera: Camera): TileOverlay | null {
        const isCenterCached = (): boolean =>
            listCenterTiles(camera).some((tile) =>
                state.cachedTileKeys.includes(fillTileTemplate('{z}/{x}/{y}', tile)),
            );
        if (this.urlTemplate === null || !(state.isServerReachable || isCenterCached())) {
            return null;
        }
        return {
            urlTemplate: this.urlTemplate,
            cacheDirectoryUri: this.dependencies.fileStorage.getFileUri(this.cache.directory),
            refreshAgeMs: TILE_REFRESH_AGE_MS,
            isOffline: !state.isServerReachable,
        };
    }

    getCacheSizeBytes(): Promise<number> {
        return this.cache.getSizeBytes();
    }

    clearCache(): Promise<void> {
        return this.cacheMutex.runExclusive(async () => {
            await this.cache.clear();
            this.state.update({ cachedTileKeys: [] });
        });
    }

    private probePeriodically(): void {
        void this.updateReachability();
        this.cancelProbeTimer = this.dependencies.clock.setTimer(
            () => this.probePeriodically(),
            PROBE_INTERVAL_MS,
        );
    }

    /** Lists the cache first, so that a slow probe does not delay cached tiles. */
    private async refreshState(): Promise<void> {
        if (this.dependencies.lifecycle.isInForeground()) {
            await this.pruneCache();
            await this.updateReachability();
        }
    }

    private async updateReachability(): Promise<void> {
        if (!this.urlTemplate || this.isProbing || !this.dependencies.lifecycle.isInForeground()) {
            return;
        }
        this.isProbing = true;
        const isServerReachable = await this.probeServer(this.urlTemplate);
        this.isProbing = false;
        if (this.state.get().isServerReachable && !isServerReachable) {
            // Since the last probe, the map has stored new tiles and perhaps error responses.
            await this.pruneCache();
        }
        this.state.update({ isServerReachable });
    }

    private async pruneCache(): Promise<void> {
        await this.cacheMutex
            .runExclusive(async () =>
                this.state.update({ cachedTileKeys: await this.cache.pruneFiles() }),
            )
            .catch((error: unknown) => console.error(error));
    }

    /** A slow response, a refusal and a captive portal's page all count as unreachable. */
    private async probeServer(urlTemplate: string): Promise<boolean> {
        const { clock, http } = this.dependencies;
        const abortController = new AbortController();
        const cancelTimeout = clock.setTimer(() => abortController.abort(), REQUEST_TIMEOUT_MS);
        try {
            const { status, headers } = await http.sendRequest({
                method: 'GET',
                url: fillTileTemplate(urlTemplate, PROBE_TILE),
                // Otherwise the phone's HTTP cache would answer without a connection.
                headers: { 'cache-control': 'no-cache' },
                signal: abortController.signal,
            });
            return status === 200 && (headers['content-type']?.startsWith('image/') ?? false);
        } catch {
            return false;
        } finally {
            cancelTimeout();
        }
    }
}
