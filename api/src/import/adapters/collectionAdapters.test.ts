import { createAfcdGeoJson, createGpx } from '../../../../test/fixtures/importFiles';
import { parseImportFiles } from '../parseImportFiles';
import { formatRouteName } from './formatRouteName';

function parseDrafts(collection, name, text, options = {}) {
    const { items } = parseImportFiles(collection, [{ name, content: Buffer.from(text) }], options);
    return items.map(({ draft }) => draft);
}

function createFeatures(...features) {
    return JSON.stringify({
        features: features.map(([properties, type, coordinates]) => ({
            type: 'Feature',
            properties,
            geometry: { type, coordinates },
        })),
    });
}

const SEGMENT =
    '<trkseg><trkpt lat="22.25" lon="113.92"/><trkpt lat="22.26" lon="113.92"/></trkseg>';
const TRACK = `<trk><name>Pui O To Mui Wo</name><cmt>貝澳至梅窩</cmt>${SEGMENT}</trk>`;

describe('trails', () => {
    const parseTrail = (...values) =>
        parseDrafts('trails', 'a.geojson', createAfcdGeoJson(...values))[0];

    it("reads AFCD's fields", () => {
        expect(parseTrail({ MEASURE_LEN: '1100' })).toMatchObject({
            id: 'mc_1',
            name: { en: 'MacLehose Trail 1', 'zh-Hant': '麥理浩徑第1段' },
            startName: { en: 'Pak Tam Chung' },
            region: { en: 'Sai Kung' },
            difficulty: 3,
            distanceKm: 1.1,
        });
    });

    it('adds no number for section 0', () => {
        expect(parseTrail({ SECTION_NO: '0' }).name.en).toBe('MacLehose Trail');
    });

    it('leaves a missing difficulty unknown', () => {
        expect(parseTrail({ DIFFICULTY_EN: null }).difficulty).toBeNull();
    });

    it('refuses an unknown difficulty', () => {
        expect(() => parseTrail({ DIFFICULTY_EN: 'Hard' })).toThrow(/DIFFICULTY_EN.*"Hard"/);
    });

    it('refuses a length in kilometres', () => {
        expect(() => parseTrail({ MEASURE_LEN: '1.1' })).toThrow('must be the length in metres');
    });

    it('catches a swapped line', () => {
        const line = [
            [22.3, 114.2],
            [22.309, 114.2],
        ];

        expect(() => parseTrail({}, line)).toThrow(/feature 1, column geometry.*swapped/);
    });

    it('estimates the region of a GPX track', () => {
        const [trail] = parseDrafts('trails', 'a.gpx', createGpx(TRACK));

        expect(trail.region.en).toBe('Lantau Island');
    });

    it.each([
        ["DRAGON'S BACK", "Dragon's Back"],
        ['PAK KUNG AU TO NAM SHAN', 'Pak Kung Au to Nam Shan'],
        ['TAI TO YAN COUNTRY TRAIL', 'Tai To Yan Country Trail'],
        ['SHEK O TO TO TEI WAN', 'Shek O to To Tei Wan'],
        ['PEAK TRAIL (HIGH WEST SECTION)', 'Peak Trail (High West Section)'],
        ['TAI LAM ACC RT', 'Tai Lam Accessible Route'],
        ['Luk Keng WWII Trail', 'Luk Keng WWII Trail'],
    ])('formats %s', (name, expectedName) => {
        expect(formatRouteName(name)).toBe(expectedName);
    });
});

describe('cycle routes', () => {
    const parseRoutes = (body) =>
        parseDrafts('cycle-routes', 'mtb/harbour_ride.gpx', createGpx(body));

    it('reads a track without times, with its kind from the directory', () => {
        expect(parseRoutes(TRACK)).toEqual([
            {
                id: 'pui-o-to-mui-wo',
                name: { en: 'Pui O to Mui Wo', 'zh-Hant': '貝澳至梅窩' },
                kind: 'mtb',
                path: {
                    type: 'LineString',
                    coordinates: [
                        [113.92, 22.25],
                        [113.92, 22.26],
                    ],
                },
            },
        ]);
    });

    it('reads a route, named after its file', () => {
        const route = SEGMENT.replaceAll('trkseg', 'rte').replaceAll('trkpt', 'rtept');

        expect(parseRoutes(route)).toMatchObject([{ name: { en: 'harbour ride' } }]);
    });

    it('keeps the gap between segments', () => {
        expect(parseRoutes(`<trk>${SEGMENT}${SEGMENT}</trk>`)[0].path.type).toBe('MultiLineString');
    });

    it('takes the kind from the upload', () => {
        const drafts = parseDrafts('cycle-routes', 'a.gpx', createGpx(TRACK), {
            routeKind: 'cycle',
        });

        expect(drafts[0].kind).toBe('cycle');
    });

    it('does not guess the kind', () => {
        expect(() => parseDrafts('cycle-routes', 'a.gpx', createGpx(TRACK))).toThrow('column kind');
    });

    it('names the line of a malformed point', () => {
        expect(() => parseRoutes(TRACK.replace('22.26', '22,26'))).toThrow(/line 3, lat.*"22,26"/);
    });

    it('refuses a truncated file', () => {
        const text = createGpx(TRACK).replace('</gpx>', '');

        expect(() => parseDrafts('cycle-routes', 'mtb/a.gpx', text)).toThrow('may be truncated');
    });
});

describe('parking', () => {
    const parseSite = (properties) =>
        parseDrafts(
            'parking',
            'a.geojson',
            createFeatures([properties, 'Point', [114.2, 22.3]]),
        )[0];

    it("reads the Transport Department's fields", () => {
        expect(parseSite({ PARKING_SPACE: 30 })).toMatchObject({
            lat: 22.3,
            lng: 114.2,
            spaces: 30,
        });
    });

    it("keeps a site's id when the publisher renumbers the file", () => {
        const site = parseSite({ OBJECTID: 1, PARKING_SPACE: 30 });

        expect(parseSite({ OBJECTID: 7, PARKING_SPACE: 36 }).id).toBe(site.id);
    });
});

describe('consulates', () => {
    const parseConsulate = (row) =>
        parseDrafts('consulates', 'a.csv', `country_code,city_en,name_en,phone\n${row}\n`)[0];

    it('names the country in three languages', () => {
        expect(parseConsulate('AU,Canberra,Chinese Embassy in Australia,').country).toEqual({
            en: 'Australia',
            'zh-Hant': '澳洲',
            'zh-Hans': '澳大利亚',
        });
    });

    it.each([
        ['JP,Tokyo,Chinese Embassy in Japan,', '中國駐日本大使館'],
        ['JP,Osaka,Chinese Consulate-General in Osaka,', '中國駐大阪總領事館'],
        ['NA,Windhoek,Chinese Embassy in Namibia,', '中國駐納米比亞大使館'],
        ['JP,Tokyo,Consular Section of the Chinese Embassy,', undefined],
    ])('translates only a plain mission name: %s', (row, expectedName) => {
        expect(parseConsulate(row).name['zh-Hant']).toBe(expectedName);
    });

    it('refuses a number whose plus sign a spreadsheet removed', () => {
        expect(() => parseConsulate('JP,Tokyo,Embassy,81334033388')).toThrow('must start with +');
    });

    it.each(['UK', 'XX', 'Japan'])('refuses the country code %s', (code) => {
        expect(() => parseConsulate(`${code},Tokyo,Embassy,`)).toThrow('column country_code');
    });
});

describe('terrain', () => {
    const ring = [
        [114.1234567, 22.3],
        [114.2, 22.3],
        [114.2, 22.4],
        [114.1234567, 22.3],
    ];

    it('rounds coordinates to five decimals', () => {
        const text = createFeatures([{ layer: 'land' }, 'Polygon', [ring]]);

        const [land] = parseDrafts('terrain', 'a.geojson', text);

        expect(land.geometry.coordinates[0][0]).toEqual([114.12346, 22.3]);
    });

    it('splits a MultiPolygon', () => {
        const polygons = [[ring], [[...ring].reverse()]];
        const text = createFeatures([
            { layer: 'contour', elevation: 50 },
            'MultiPolygon',
            polygons,
        ]);

        const polygon = { elevationM: 50, geometry: { type: 'Polygon' } };
        expect(parseDrafts('terrain', 'a.geojson', text)).toMatchObject([polygon, polygon]);
    });
});
