import { TRACKING_DURATION_MS, trackingPointSchema, type TrackingPoint } from '@waypost/common';
import { z } from 'zod';

import { HOUR_MS } from '../domain/time';
import type { KeyValueStorageGateway } from '../gateways/keyValueStorage.gateway';
import { StoredValue } from './storedValue';

/** Queued points span at most 24 hours, which touch 25 clock hours. */
const CHUNK_COUNT = TRACKING_DURATION_MS / HOUR_MS + 1;

const chunkSchema = z.array(trackingPointSchema);

function getChunkIndex(point: TrackingPoint): number {
    return Math.floor(point.t / HOUR_MS) % CHUNK_COUNT;
}

/**
 * The points that the server has not confirmed. Each clock hour has its own key in a fixed ring,
 * so a new point rewrites at most 120 others and there is no index to keep consistent.
 */
export class TrackingQueue {
    /** In time order. */
    points: readonly TrackingPoint[] = [];
    private readonly chunks: StoredValue<TrackingPoint[]>[];
    private readonly changedChunkIndexes = new Set<number>();

    constructor(storage: KeyValueStorageGateway) {
        this.chunks = Array.from(
            { length: CHUNK_COUNT },
            (_, index) =>
                new StoredValue(storage, { key: `tracking.queue.${index}`, schema: chunkSchema }),
        );
    }

    async load(): Promise<void> {
        const chunks = await Promise.all(this.chunks.map((chunk) => chunk.read()));
        this.points = chunks
            .flatMap((points) => points ?? [])
            .sort((first, second) => first.t - second.t);
    }

    /** `points` must be newer than the queued ones. */
    addPoints(points: readonly TrackingPoint[]): void {
        this.points = [...this.points, ...points];
        this.markChanged(points);
    }

    removePoints(points: readonly TrackingPoint[]): void {
        const removedPoints = new Set(points);
        this.points = this.points.filter((point) => !removedPoints.has(point));
        this.markChanged(points);
    }

    /** The next `save` also removes chunks that were never loaded. */
    clear(): void {
        this.points = [];
        this.chunks.forEach((_, index) => this.changedChunkIndexes.add(index));
    }

    /** Writes the changed chunks. Calls must not overlap; after a failure the next one retries. */
    async save(): Promise<void> {
        for (const [index, chunk] of this.chunks.entries()) {
            if (!this.changedChunkIndexes.delete(index)) {
                continue;
            }
            const points = this.points.filter((point) => getChunkIndex(point) === index);
            try {
                await (points.length > 0 ? chunk.write(points) : chunk.remove());
            } catch (error) {
                this.changedChunkIndexes.add(index);
                throw error;
            }
        }
    }

    private markChanged(points: readonly TrackingPoint[]): void {
        points.forEach((point) => this.changedChunkIndexes.add(getChunkIndex(point)));
    }
}
