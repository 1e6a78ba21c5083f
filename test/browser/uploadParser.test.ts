import { UploadParser } from '../../api/dist/src/import/uploadParser';
import { createFacilityCsv, createFacilityRow } from '../fixtures/importFiles';

// These tests are in the browser project because it runs after the API is built.

function parseFacilities(rows: string[]) {
    const files = [{ name: 'a.csv', content: Buffer.from(createFacilityCsv(...rows)) }];
    return new UploadParser().parseFiles({ name: 'facilities', files, options: {} });
}

it("returns the worker thread's items", async () => {
    const { items } = await parseFacilities([createFacilityRow('a')]);

    expect(items).toMatchObject([{ draft: { id: 'a', lat: 22.28875 }, location: 'a.csv, row 2' }]);
});

it('counts the issues beyond those that it lists', async () => {
    const rows = Array.from({ length: 60 }, () => createFacilityRow('a').replace('police', 'vet'));

    await expect(parseFacilities(rows)).rejects.toMatchObject({
        name: 'ImportError',
        issueCount: 60,
        message: expect.stringContaining('and 10 more'),
    });
});
