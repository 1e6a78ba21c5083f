import { splitSegments } from '../../../app/src/domain/recording/activityRecord';
import { createSampleRecord, createWindingLine } from '../../../dev/recording/createSampleRecord';
import { readGpxFixes } from '../../../dev/recording/readGpxFixes';
import { RecordingPhone } from '../../support/recordingPhone';

const INDEX_PATH = 'documents/journal/index.json';
const LINE = createWindingLine(20);
const OLDER = createSampleRecord([LINE], { id: 'older', startedAt: '2027-01-02T01:00:00.000Z' });
const NEWER = createSampleRecord([LINE.slice(0, 8), LINE.slice(12)], { id: 'newer' });

async function createPhone(records = [NEWER, OLDER]) {
    const phone = new RecordingPhone();
    await phone.launch();
    for (const record of records) {
        await phone.services.journal.saveRecord(record);
    }
    return phone;
}

async function listIdsAfterRestart(phone: RecordingPhone) {
    await phone.restart();
    await phone.services.journal.loadSummaries();
    return phone.services.journal.state.get().summaries.map(({ id }) => id);
}

it('lists records newest first after a restart', async () => {
    expect(await listIdsAfterRestart(await createPhone())).toEqual(['newer', 'older']);
});

it('reads only the index to list the records', async () => {
    const phone = await createPhone();
    await phone.restart();
    const readText = jest.spyOn(phone.gateways.fileStorage, 'readText');

    await phone.services.journal.loadSummaries();

    expect(readText.mock.calls).toEqual([[INDEX_PATH]]);
});

it('returns the points that were saved', async () => {
    const phone = await createPhone();
    const { points, segmentStartIndexes } = NEWER;

    expect(await phone.services.journal.readTrack('newer')).toEqual({
        points,
        segmentStartIndexes,
    });
});

it('rebuilds a damaged index', async () => {
    const phone = await createPhone();
    await phone.gateways.fileStorage.writeText(INDEX_PATH, '{"version":1,"da');

    expect(await listIdsAfterRestart(phone)).toEqual(['newer', 'older']);
});

it('still lists a record whose points are damaged', async () => {
    const phone = await createPhone();
    await phone.gateways.fileStorage.writeText('documents/journal/track-older.json', '{');

    expect(await listIdsAfterRestart(phone)).toEqual(['newer', 'older']);
    expect(await phone.services.journal.readTrack('older')).toBeNull();
});

it('does not take a read error for an empty journal', async () => {
    const phone = await createPhone();
    await phone.restart();
    phone.environment.disk.isUnreadable = true;

    await phone.services.journal.loadSummaries();

    expect(phone.services.journal.state.get().status).toBe('failed');
});

it('keeps the earlier records when the disk is full during a save', async () => {
    const phone = await createPhone([OLDER]);
    phone.environment.disk.isFull = true;

    await expect(phone.services.journal.saveRecord(NEWER)).rejects.toThrow('no space');

    expect(await listIdsAfterRestart(phone)).toEqual(['older']);
});

it('deletes a record with a full disk', async () => {
    const phone = await createPhone();
    phone.environment.disk.isFull = true;

    await phone.services.journal.deleteRecord('newer');

    expect(await listIdsAfterRestart(phone)).toEqual(['older']);
});

it('leaves no file of a deleted record, its export included', async () => {
    const phone = await createPhone([NEWER]);
    await phone.services.journal.exportGpx(NEWER, 'Hike');

    await phone.services.journal.deleteRecord('newer');

    const paths = [...phone.environment.disk.files.keys()];
    expect(paths.filter((path) => /journal|exports/.test(path))).toEqual([INDEX_PATH]);
});

it('exports each segment as a GPX track segment', async () => {
    const phone = await createPhone();
    const path = 'cache/exports/waypost-hike-2027-01-09.gpx';

    await phone.services.journal.exportGpx(NEWER, 'Lion Rock <b> & back');

    const gpxText = await phone.gateways.fileStorage.readText(path);
    expect(readGpxFixes(gpxText ?? '')).toMatchObject(splitSegments(NEWER));
    expect(phone.gateways.sharing.sharedFiles).toEqual([
        { fileUri: `file:///${path}`, mimeType: 'application/gpx+xml' },
    ]);
});

it('opens ten records of 20,000 points and leaves the key-value storage writable', async () => {
    const record = createSampleRecord([createWindingLine(20_000)], { durationS: 100_000 });
    const ids = Array.from({ length: 10 }, (_, index) => `long-${index}`);
    const phone = await createPhone(ids.map((id) => ({ ...record, id })));
    await phone.restart();

    const tracks = await Promise.all(ids.map((id) => phone.services.journal.readTrack(id)));

    expect(tracks.map((track) => track?.points.length)).toEqual(ids.map(() => 20_000));
    await expect(
        phone.gateways.keyValueStorage.setItem('queue', 'x'.repeat(1_000_000)),
    ).resolves.toBeUndefined();
});
