import { serializeGpx } from '@waypost/common';
import { Mutex } from 'async-mutex';

import { ObservableValue } from '../../domain/observableValue';
import {
    splitSegments,
    type ActivityRecord,
    type ActivitySummary,
    type ActivityTrack,
} from '../../domain/recording/activityRecord';
import { convertToCalendarTime } from '../../domain/time';
import type { FilePath } from '../../gateways/fileStorage.gateway';
import type { Gateways } from '../../gateways/gateways';
import { JournalStorage } from '../../storage/journal.storage';
import { padTwoDigits } from '../formatter';

const EXPORT_DIRECTORY_PATH = 'cache/exports';

export interface JournalState {
    status: 'loading' | 'ready' | 'failed';
    /** Newest first. */
    summaries: ActivitySummary[];
}

type JournalDependencies = Pick<Gateways, 'fileStorage' | 'sharing'>;

function sortNewestFirst(summaries: ActivitySummary[]): ActivitySummary[] {
    // Every `startedAt` is in UTC, so text order is time order.
    return [...summaries].sort((first, second) => (first.startedAt < second.startedAt ? 1 : -1));
}

function createExportPath({ kind, startedAt, utcOffsetMinutes }: ActivitySummary): FilePath {
    const { year, month, day } = convertToCalendarTime(Date.parse(startedAt), utcOffsetMinutes);
    const date = [year, month, day].map(padTwoDigits).join('-');
    return `${EXPORT_DIRECTORY_PATH}/waypost-${kind}-${date}.gpx`;
}

export class JournalService {
    readonly state = new ObservableValue<JournalState>({ status: 'loading', summaries: [] });
    private readonly storage: JournalStorage;
    private readonly mutex = new Mutex();

    constructor(private readonly dependencies: JournalDependencies) {
        this.storage = new JournalStorage(dependencies.fileStorage);
    }

    /** Reads nothing: a long journal would delay every launch, so screens call `loadSummaries`. */
    async initialize(): Promise<void> {}

    /** Sets `status` to "failed" on a read error; the next call tries again. */
    async loadSummaries(): Promise<void> {
        try {
            await this.mutex.runExclusive(() => this.getSummaries());
        } catch {
            this.state.update({ status: 'failed' });
        }
    }

    hasRecord(id: string): Promise<boolean> {
        return this.storage.hasRecord(id);
    }

    /** Resolves null when the record's points are missing or damaged. */
    readTrack(id: string): Promise<ActivityTrack | null> {
        return this.storage.readTrack(id);
    }

    /** Replaces a record with the same id. Rejects, and adds nothing, when the disk is full. */
    saveRecord({ points, segmentStartIndexes, ...summary }: ActivityRecord): Promise<void> {
        return this.mutex.runExclusive(async () => {
            const otherSummaries = (await this.getSummaries()).filter(
                ({ id }) => id !== summary.id,
            );
            try {
                await this.storage.writeRecord(summary, { points, segmentStartIndexes });
            } catch (error) {
                await this.storage.removeRecord(summary.id);
                throw error;
            }
            await this.replaceSummaries([summary, ...otherSummaries]);
        });
    }

    deleteRecord(recordId: string): Promise<void> {
        return this.mutex.runExclusive(async () => {
            const otherSummaries = (await this.getSummaries()).filter(({ id }) => id !== recordId);
            await this.dependencies.fileStorage.deleteDirectory(EXPORT_DIRECTORY_PATH);
            await this.storage.removeRecord(recordId);
            await this.replaceSummaries(otherSummaries);
        });
    }

    /** Opens the share sheet with the record as a GPX file. */
    async exportGpx(record: ActivityRecord, trackName: string): Promise<void> {
        const { fileStorage, sharing } = this.dependencies;
        const path = createExportPath(record);
        await fileStorage.deleteDirectory(EXPORT_DIRECTORY_PATH);
        await fileStorage.writeText(path, serializeGpx(trackName, splitSegments(record)));
        await sharing.shareFile(fileStorage.getFileUri(path), 'application/gpx+xml');
    }

    private async getSummaries(): Promise<ActivitySummary[]> {
        if (this.state.get().status !== 'ready') {
            const summaries = sortNewestFirst(await this.storage.listSummaries());
            this.state.set({ status: 'ready', summaries });
        }
        return this.state.get().summaries;
    }

    private async replaceSummaries(summaries: ActivitySummary[]): Promise<void> {
        this.state.update({ summaries: sortNewestFirst(summaries) });
        await this.storage.writeIndex(this.state.get().summaries);
    }
}
