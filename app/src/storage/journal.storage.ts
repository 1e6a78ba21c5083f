import { dateTimeSchema, type Coordinate } from '@waypost/common';
import { z } from 'zod';

import {
    ACTIVITY_KINDS,
    type ActivitySummary,
    type ActivityTrack,
} from '../domain/recording/activityRecord';
import type { FileStorageGateway } from '../gateways/fileStorage.gateway';
import { AtomicFileStorage } from './atomicFileStorage';
import { StoredValue } from './storedValue';

const DIRECTORY_PATH = 'documents/journal';
const RECORD_FILE_PATTERN = /\/(summary|track)-([\w-]+)\.json(\.tmp)?$/;

/** `z.array` takes tens of milliseconds for the long arrays below; `every` takes a few. */
function createLongArraySchema<Item>(isItem: (item: Item) => boolean): z.ZodType<Item[]> {
    return z.custom<Item[]>((value) => Array.isArray(value) && value.every(isItem));
}

const numbersSchema = createLongArraySchema<number>(Number.isFinite);
const lineSchema = createLongArraySchema<Coordinate | null>(
    (point) => typeof point?.lat === 'number' && typeof point.lng === 'number',
) as z.ZodType<Coordinate[]>;

const summarySchema: z.ZodType<ActivitySummary> = z.object({
    id: z.string(),
    kind: z.enum(ACTIVITY_KINDS),
    trailId: z.string().nullable(),
    routeName: z.string().nullable(),
    startedAt: dateTimeSchema,
    endedAt: dateTimeSchema,
    utcOffsetMinutes: z.number(),
    distanceM: z.number(),
    durationS: z.number(),
    movingTimeS: z.number(),
    avgSpeedKmh: z.number(),
    maxSpeedKmh: z.number(),
    ascentM: z.number().nullable(),
    steps: z.number().nullable(),
    isStepCountPartial: z.boolean(),
    outline: z.array(lineSchema),
});
const indexSchema = z.array(summarySchema);

/** One array for each field of a point, which parses faster than one object for each point. */
const trackColumnsSchema = z
    .object({
        lats: numbersSchema,
        lngs: numbersSchema,
        times: numbersSchema,
        altitudesM: createLongArraySchema<number | null>(
            (altitudeM) => altitudeM === null || typeof altitudeM === 'number',
        ),
        segmentStartIndexes: numbersSchema,
    })
    .refine(({ lats, lngs, times }) => lats.length === lngs.length && lats.length === times.length);
type TrackColumns = z.infer<typeof trackColumnsSchema>;

/**
 * Each record is a track file and a summary file, and exists once its summary does. The index is
 * only a cache of the summaries: it is removed before a change, and rebuilt whenever it is missing
 * or damaged.
 */
export class JournalStorage {
    private readonly files: AtomicFileStorage;
    private readonly index: StoredValue<ActivitySummary[]>;

    constructor(private readonly fileStorage: FileStorageGateway) {
        this.files = new AtomicFileStorage(fileStorage, DIRECTORY_PATH);
        this.index = new StoredValue(this.files, { key: 'index', schema: indexSchema });
    }

    async listSummaries(): Promise<ActivitySummary[]> {
        return (await this.index.read()) ?? this.rebuildIndex();
    }

    async hasRecord(id: string): Promise<boolean> {
        return (await this.getSummaryValue(id).read()) !== null;
    }

    /** Resolves null when the track file is missing or damaged. */
    async readTrack(id: string): Promise<ActivityTrack | null> {
        const columns = await this.getTrackValue(id).read();
        if (!columns) {
            return null;
        }
        const { lats, lngs, times, altitudesM, segmentStartIndexes } = columns;
        const points = lats.map((lat, index) => ({
            lat,
            lng: lngs[index] as number,
            t: times[index] as number,
            altitudeM: altitudesM[index] ?? undefined,
        }));
        return { points, segmentStartIndexes };
    }

    /** Call `writeIndex` afterwards. */
    async writeRecord(summary: ActivitySummary, track: ActivityTrack): Promise<void> {
        const { points, segmentStartIndexes } = track;
        await this.index.remove();
        await this.getTrackValue(summary.id).write({
            lats: points.map(({ lat }) => lat),
            lngs: points.map(({ lng }) => lng),
            times: points.map(({ t }) => t),
            altitudesM: points.map(({ altitudeM }) => altitudeM ?? null),
            segmentStartIndexes,
        });
        await this.getSummaryValue(summary.id).write(summary);
    }

    /** Needs no free space. Call `writeIndex` afterwards. */
    async removeRecord(id: string): Promise<void> {
        await this.index.remove();
        await this.getSummaryValue(id).remove();
        await this.getTrackValue(id).remove();
    }

    /** A failure costs only a rebuild on the next launch, so it is not reported. */
    async writeIndex(summaries: ActivitySummary[]): Promise<void> {
        await this.index.write(summaries).catch(() => undefined);
    }

    private async rebuildIndex(): Promise<ActivitySummary[]> {
        const summaryIds = new Set<string>();
        const trackIds = new Set<string>();
        for (const { path } of await this.fileStorage.listFiles(DIRECTORY_PATH)) {
            const [, fileKind, id] = RECORD_FILE_PATTERN.exec(path) ?? [];
            if (id) {
                (fileKind === 'summary' ? summaryIds : trackIds).add(id);
            }
        }
        const summaries: ActivitySummary[] = [];
        for (const id of summaryIds) {
            const summary = await this.getSummaryValue(id).read();
            if (summary) {
                summaries.push(summary);
            }
        }
        // A track without a summary file is left over from an interrupted save or deletion.
        for (const id of [...trackIds].filter((trackId) => !summaryIds.has(trackId))) {
            await this.getTrackValue(id).remove();
        }
        await this.writeIndex(summaries);
        return summaries;
    }

    private getSummaryValue(id: string): StoredValue<ActivitySummary> {
        return new StoredValue(this.files, { key: `summary-${id}`, schema: summarySchema });
    }

    private getTrackValue(id: string): StoredValue<TrackColumns> {
        return new StoredValue(this.files, { key: `track-${id}`, schema: trackColumnsSchema });
    }
}
