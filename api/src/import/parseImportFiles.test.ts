import { createDraftSchema, MAX_IMPORT_BYTES } from '@waypost/common';
import { BUNDLED_CONTENT } from '@waypost/content';

import {
    createFacilityCsv,
    createFacilityRow,
    FACILITY_HEADER,
} from '../../../test/fixtures/importFiles';
import { parseImportFiles } from './parseImportFiles';

function parseDrafts(collection, name, text) {
    const { items } = parseImportFiles(collection, [{ name, content: Buffer.from(text) }]);
    return items.map(({ draft }) => draft);
}

function parseFacilities(text) {
    return parseDrafts('facilities', 'facilities.csv', text);
}

const ROW = createFacilityRow('a');
const CLEAN_CSV = createFacilityCsv(ROW);

describe('CSV', () => {
    it.each([
        ['a clean file', CLEAN_CSV],
        ['a byte order mark', `\ufeff${CLEAN_CSV}`],
        ['Windows line ends', CLEAN_CSV.replaceAll('\n', '\r\n')],
        ['semicolons and decimal commas', CLEAN_CSV.replaceAll(',', ';').replaceAll('.', ',')],
        ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
        ['an upper-case header', `${FACILITY_HEADER.toUpperCase()}\n${ROW}`],
        ['a header in words', `ID,Type,Name (EN),Name (TC),Tel,Latitude,Longitude\n${ROW}`],
        ['another letter case in a value', CLEAN_CSV.replace('police', 'Police')],
        ['blank rows', `${FACILITY_HEADER}\n\n,,,,,,\n${ROW}\n\n`],
        ['a title above the header', `Facilities; January\n\n${CLEAN_CSV}`],
        ['a spaced phone number', CLEAN_CSV.replace('36611600', '3661 1600')],
        ['full-width digits', CLEAN_CSV.replace('22.28875', '２２.２８８７５')],
    ])('reads %s', (_form, text) => {
        expect(parseFacilities(text)).toEqual([
            {
                id: 'a',
                type: 'police',
                name: { en: 'Station a', 'zh-Hant': '警署' },
                address: null,
                phone: '36611600',
                lat: 22.28875,
                lng: 114.14935,
            },
        ]);
    });

    it('reports a column that it has no field for', () => {
        const content = Buffer.from(`${FACILITY_HEADER},phoen\n${ROW},123`);

        const { ignoredColumns } = parseImportFiles('facilities', [{ name: 'a.csv', content }]);

        expect(ignoredColumns).toEqual(['phoen']);
    });
});

describe('errors', () => {
    it('names the file, row, column and value', () => {
        const text = createFacilityCsv(ROW, '', createFacilityRow('b').replace('police', 'fire'));

        expect(() => parseFacilities(text)).toThrow(
            /^facilities.csv, row 4, column type: .*"fire"/,
        );
    });

    it('lists every invalid row', () => {
        const text = createFacilityCsv(ROW.replace('22.28875', 'x'), ROW.replace('114.14935', 'y'));

        expect(() => parseFacilities(text)).toThrow(/row 2, column lat.*\n.*row 3, column lng/);
    });

    it.each([
        ['swapped coordinates', '114.14935,22.28875', 'appear to be swapped'],
        ['grid coordinates', '816000,833000', 'are grid coordinates'],
        ['a point abroad', '51.5,0.1', 'are outside Hong Kong'],
    ])('catches %s', (_cause, coordinates, message) => {
        const text = CLEAN_CSV.replace('22.28875,114.14935', coordinates);

        expect(() => parseFacilities(text)).toThrow(message);
    });

    it.each([
        ['an empty file', '', 'is empty'],
        ['a header without rows', FACILITY_HEADER, 'has no items'],
        ['a file without a header', ROW, 'no header row was found'],
        ['a file cut inside a row', CLEAN_CSV.slice(0, -22), 'may be truncated'],
        ['a file cut inside a quotation', `${FACILITY_HEADER}\na,police,"Sta`, 'not closed'],
        ['a file cut inside the last number', CLEAN_CSV + ROW.slice(0, -4), 'may be truncated'],
        ['an unquoted comma', CLEAN_CSV.replace('Station a', 'Station, a'), 'quotation marks'],
        ['a repeated id', createFacilityCsv(ROW, ROW), '"a" repeats facilities.csv, row 2'],
        ['a repeated column', `${FACILITY_HEADER},LAT\n${ROW},22.3`, 'column LAT occurs twice'],
        ['Big5 text', Buffer.from([0xc4, 0xb5, 0xb8, 0x70]), 'UTF-8'],
    ])('refuses %s', (_cause, text, message) => {
        expect(() => parseFacilities(text)).toThrow(message);
    });

    it('refuses a number that depends on the locale', () => {
        const text = 'lat,lng,spaces\n22.3,114.2,1.200\n';

        expect(() => parseDrafts('parking', 'parking.csv', text)).toThrow('"1.200" is ambiguous');
    });

    it.each([
        ['truncated JSON', '{"features":[{"type":', 'may be truncated'],
        ['no features', '{"type":"FeatureCollection","features":[]}', 'has no items'],
        ['a partial download', '{"features":[],"exceededTransferLimit":true}', 'partial download'],
    ])('refuses GeoJSON with %s', (_cause, text, message) => {
        expect(() => parseDrafts('parking', 'parking.geojson', text)).toThrow(message);
    });

    it('refuses a spreadsheet workbook', () => {
        expect(() => parseDrafts('parking', 'parking.xlsx', 'PK')).toThrow('file extension');
    });

    it('states the size limit', () => {
        const files = [{ name: 'a.csv', content: Buffer.alloc(MAX_IMPORT_BYTES + 1) }];

        expect(() => parseImportFiles('parking', files)).toThrow('500 files and 50 MB');
    });
});

describe('JSON', () => {
    const names = Object.keys(BUNDLED_CONTENT).filter((name) => BUNDLED_CONTENT[name]().length > 0);

    it.each(names)('reads the nested items of %s unchanged', (name) => {
        const items = BUNDLED_CONTENT[name]();

        const drafts = parseDrafts(name, 'items.json', JSON.stringify({ items }));

        expect(drafts).toEqual(items.map((item) => createDraftSchema(name).parse(item)));
    });
});

describe('messages', () => {
    it.each([
        [
            'an unknown option',
            'facilities',
            CLEAN_CSV.replace('police', 'vet'),
            'column type: must be one of police, ae, gopc, firstAid, helpStation (value: "vet")',
        ],
        [
            'a fraction',
            'parking',
            'spaces,lat,lng\n2.5,22.3,114.2\n',
            'column spaces: must be a whole number (value: "2.5")',
        ],
        [
            'a number that is too small',
            'helplines',
            'name,phone,channel,group,rank\nA,999,call,crime,0\n',
            'column rank: must be 1 or more (value: "0")',
        ],
    ])('explains %s', (_cause, collection, text, expectedMessage) => {
        expect(() => parseDrafts(collection, 'a.csv', text)).toThrow(expectedMessage);
    });
});
