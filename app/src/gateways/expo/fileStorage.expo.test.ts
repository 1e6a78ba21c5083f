import { ExpoFileStorageGateway } from './fileStorage.expo';

// jest-expo replaces the native module with an in-memory file system.
const gateway = new ExpoFileStorageGateway();

afterEach(() => gateway.deleteDirectory('documents/test'));

it('reads a missing file as null', async () => {
    expect(await gateway.readText('documents/test/missing')).toBeNull();
});

it('appends to a file in a directory that did not exist', async () => {
    await gateway.appendText('documents/test/nested/lines', 'first\n');
    await gateway.appendText('documents/test/nested/lines', 'second\n');

    expect(await gateway.readText('documents/test/nested/lines')).toBe('first\nsecond\n');
});

it('moves a file over an existing one', async () => {
    await gateway.writeText('documents/test/value', 'old');
    await gateway.writeText('documents/test/value.tmp', 'new');

    await gateway.moveFile('documents/test/value.tmp', 'documents/test/value');

    expect(await gateway.readText('documents/test/value')).toBe('new');
});

it('lists the files of subdirectories', async () => {
    await gateway.writeText('documents/test/12/3/4', 'tile');

    expect(await gateway.listFiles('documents/test')).toMatchObject([
        { path: 'documents/test/12/3/4', sizeBytes: 4 },
    ]);
});
