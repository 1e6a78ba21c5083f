import { latitudeSchema, longitudeSchema, pathSchema } from '@waypost/common';
import { z } from 'zod';

import { parseJson } from '../domain/parseJson';
import { ACTIVITY_KINDS, type TrackPoint } from '../domain/recording/activityRecord';
import type { AccurateFix } from '../domain/recording/fixFilter';
import { roundPoint } from '../domain/recording/pointSampler';
import type { TrackEntry } from '../domain/recording/trackRecorder';
import type { FileStorageGateway } from '../gateways/fileStorage.gateway';
import { AtomicFileStorage } from './atomicFileStorage';
import { StoredValue } from './storedValue';

const DIRECTORY_PATH = 'documents/recording';
/** The number in the name is the version of the line formats below. */
const LOG_PATH = `${DIRECTORY_PATH}/log-1.jsonl`;

const headerSchema = z.object({
    id: z.string(),
    kind: z.enum(ACTIVITY_KINDS),
    route: z.object({ id: z.string(), name: z.string(), path: pathSchema }).nullable(),
    startedAtMs: z.number(),
    utcOffsetMinutes: z.number(),
});
/** The part of a recording that never changes. */
export type RecordingHeader = z.infer<typeof headerSchema>;

const progressSchema = z.object({ coveredM: z.number(), maxCoveredM: z.number() });

const checkpointSchema = z.object({
    status: z.enum(['recording', 'paused', 'interrupted']),
    /** When the checkpoint was taken or, unless `status` is "recording", when recording stopped. */
    activeUntilMs: z.number(),
    /** The last start or resume. */
    resumedAtMs: z.number(),
    /** The duration of the intervals that have ended. */
    completedDurationMs: z.number(),
    clockOffsetMs: z.number(),
    fixOffsetMs: z.number(),
    guide: z.object({
        offTrail: z.object({ offTrailFixCount: z.number(), isWarned: z.boolean() }),
        progress: z
            .object({
                forward: progressSchema,
                reverse: progressSchema,
                directionScoreM: z.number(),
            })
            .nullable(),
    }),
    steps: z.object({
        completedCount: z.number().nullable(),
        interval: z.object({ startedAtMs: z.number(), count: z.number() }).nullable(),
        isPartial: z.boolean(),
    }),
});
/** The part of a recording that changes, apart from its points. */
export type RecordingCheckpoint = z.infer<typeof checkpointSchema>;

const pointFields = [z.number(), latitudeSchema, longitudeSchema, z.number().nullable()] as const;
/** `[tag, t, lat, lng, altitudeM]` */
const entryLineSchema = z.tuple([z.enum(['start', 'point']), ...pointFields]);
/** `[tag, t, lat, lng, altitudeM, accuracyM]` */
const fixLineSchema = z.tuple([z.literal('fix'), ...pointFields, z.number()]);

export interface StoredRecording {
    header: RecordingHeader;
    /** Null when the log is lost. */
    checkpoint: RecordingCheckpoint | null;
    entries: TrackEntry[];
    lastFix: AccurateFix | null;
}

export interface RecordingChanges {
    checkpoint: RecordingCheckpoint | null;
    entries: readonly TrackEntry[];
    fixes: readonly AccurateFix[];
}

/** A line starts with its line break, which ends a line that a kill or a full disk cut short. */
function serializeLine(value: unknown): string {
    return `\n${JSON.stringify(value)}`;
}

function listPointFields({ t, lat, lng, altitudeM }: TrackPoint): (number | null)[] {
    return [t, lat, lng, altitudeM ?? null];
}

function parseLastLine<Value>(
    lines: string[],
    prefix: string,
    schema: z.ZodType<Value>,
): Value | null {
    for (let index = lines.length - 1; index >= 0; index--) {
        const line = lines[index];
        const value = line?.startsWith(prefix) ? parseJson(line, schema) : null;
        if (value) {
            return value;
        }
    }
    return null;
}

function parseEntries(lines: string[]): TrackEntry[] {
    const entries: TrackEntry[] = [];
    for (const line of lines) {
        const isEntry = line.startsWith('["point"') || line.startsWith('["start"');
        const fields = isEntry ? parseJson(line, entryLineSchema) : null;
        if (!fields) {
            continue;
        }
        const [tag, t, lat, lng, altitudeM] = fields;
        // A retry after a failed write repeats the lines that the failed write had completed.
        if (t > (entries.at(-1)?.point.t ?? -Infinity)) {
            const point = { lat, lng, t, altitudeM: altitudeM ?? undefined };
            entries.push({ point, isSegmentStart: tag === 'start' });
        }
    }
    return entries;
}

function parseLastFix(lines: string[]): AccurateFix | null {
    const fields = parseLastLine(lines, '["fix"', fixLineSchema);
    if (!fields) {
        return null;
    }
    const [, t, lat, lng, altitudeM, accuracyM] = fields;
    return { lat, lng, t, altitudeM: altitudeM ?? undefined, accuracyM };
}

/** The recording in progress: a header, which marks that one exists, and an append-only log. */
export class RecordingStorage {
    private readonly header: StoredValue<RecordingHeader>;
    private unwrittenEntries: TrackEntry[] = [];

    constructor(private readonly fileStorage: FileStorageGateway) {
        this.header = new StoredValue(new AtomicFileStorage(fileStorage, DIRECTORY_PATH), {
            key: 'header',
            schema: headerSchema,
        });
    }

    /** Resolves null when no recording is in progress. Rejects on a read error. */
    async read(): Promise<StoredRecording | null> {
        const header = await this.header.read();
        if (!header) {
            return null;
        }
        const lines = (await this.fileStorage.readText(LOG_PATH))?.split('\n') ?? [];
        return {
            header,
            checkpoint: parseLastLine(lines, '{', checkpointSchema),
            entries: parseEntries(lines),
            lastFix: parseLastFix(lines),
        };
    }

    async create(header: RecordingHeader): Promise<void> {
        await this.clear();
        await this.header.write(header);
    }

    /** When this rejects, the next call writes `entries` too. */
    async append({ checkpoint, entries, fixes }: RecordingChanges): Promise<void> {
        this.unwrittenEntries.push(...entries);
        const values = [
            ...(checkpoint ? [checkpoint] : []),
            ...this.unwrittenEntries.map(({ point, isSegmentStart }) => [
                isSegmentStart ? 'start' : 'point',
                ...listPointFields(point),
            ]),
            ...fixes.map((fix) => [
                'fix',
                ...listPointFields(roundPoint(fix)),
                Math.ceil(fix.accuracyM),
            ]),
        ];
        if (values.length > 0) {
            await this.fileStorage.appendText(LOG_PATH, values.map(serializeLine).join(''));
            this.unwrittenEntries = [];
        }
    }

    async clear(): Promise<void> {
        await this.header.remove();
        this.unwrittenEntries = [];
        await this.fileStorage.deleteFile(LOG_PATH);
    }
}
