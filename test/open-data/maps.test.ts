import { join } from 'node:path';

import { DirectoryImportService } from '@waypost/api/import/directoryImport.service';
import { AMENITY_RADIUS_M } from '@waypost/common';

import { createElevationProfile } from '../../app/src/domain/map/elevationProfile';
import { convertPathToLines, getPathStart } from '../../app/src/domain/map/lines';
import { createLinePath, PATH_UNITS_PER_POINT } from '../../app/src/domain/map/svgPath';
import { createTerrainPaths, prepareTerrain } from '../../app/src/domain/map/terrain';
import { calculateExtent, fitCamera } from '../../app/src/domain/map/viewport';
import { forecastDaylight } from '../../app/src/domain/trails/daylight';
import { findAmenitiesAlong } from '../../app/src/domain/trails/trailAmenities';
import { EMPTY_TRAIL_FILTER, filterTrails } from '../../app/src/domain/trails/trailSearch';
import { setUpTestApi } from '../support/testApi';

const SIZE = { width: 112, height: 112 };
const PADDING = { left: 14, top: 14, right: 14, bottom: 14 };
const PATH_DATA_PATTERN = /^(M-?\d+( -?\d+)+)+$/;

const api = setUpTestApi();
let trails, routes, amenities, terrain;

async function fetchItems(name) {
    return (await api.request().get(`/${name}`).expect(200)).body.items;
}

beforeAll(async () => {
    await api.application
        .get(DirectoryImportService)
        .importDirectory(join(process.env.OPEN_DATA_DIRECTORY ?? '', 'content'), {
            source: 'import',
            mode: 'merge',
        });
    trails = await fetchItems('trails');
    routes = [...trails, ...(await fetchItems('cycle-routes'))];
    amenities = await fetchItems('amenities');
    terrain = prepareTerrain(await fetchItems('terrain'));
});

function drawThumbnail({ path }) {
    const lines = convertPathToLines(path);
    const viewport = { ...fitCamera(calculateExtent(lines.flat()), SIZE, PADDING), ...SIZE };
    return {
        linePaths: lines.map((line) => createLinePath(line, viewport)),
        terrainPaths: createTerrainPaths(terrain, viewport),
    };
}

function listFailingNames(items, isValid) {
    return items.filter((item) => !isValid(item)).map(({ name }) => name);
}

it('serves 168 trails and 16 cycling routes', () => {
    expect([trails.length, routes.length - trails.length]).toEqual([168, 16]);
});

it('draws each route inside its thumbnail', () => {
    const isInside = (value) => value > 0 && value < SIZE.width * PATH_UNITS_PER_POINT;

    const failingNames = listFailingNames(routes, (route) =>
        drawThumbnail(route).linePaths.every(
            (pathData) =>
                PATH_DATA_PATTERN.test(pathData) &&
                pathData.slice(1).split(' ').map(Number).every(isInside),
        ),
    );

    expect(failingNames).toEqual([]);
});

it('draws land under each route', () => {
    const failingNames = listFailingNames(routes, (route) => {
        const { terrainPaths } = drawThumbnail(route);
        return (
            terrainPaths[0]?.kind === 'land' &&
            terrainPaths.every(({ pathData }) => PATH_DATA_PATTERN.test(pathData))
        );
    });

    expect(failingNames).toEqual([]);
});

it("has a profile between sea level and Tai Mo Shan's 957 m for each route with an ascent", () => {
    const failingNames = listFailingNames(
        routes.filter(({ ascentM }) => ascentM !== null),
        ({ path, distanceKm }) => {
            const samples = createElevationProfile(path, distanceKm * 1000);
            return (
                samples.length >= 2 &&
                samples.every(({ elevationM }) => elevationM >= -10 && elevationM <= 957)
            );
        },
    );

    expect(failingNames).toEqual([]);
});

it('locates an amenity for each facility type that a trail lists', () => {
    const failingNames = listFailingNames(trails, (trail) => {
        const types = findAmenitiesAlong(trail, amenities, AMENITY_RADIUS_M).map(
            ({ amenity }) => amenity.type,
        );
        return trail.facilities.every((type) => types.includes(type));
    });

    expect(failingNames).toEqual([]);
});

it('warns of darkness on each trail that is started 1 minute before sunset', () => {
    const noonMs = Date.parse('2027-01-11T12:00:00+08:00');

    const failingNames = listFailingNames(trails, ({ path, estMinutes }) => {
        const start = getPathStart(path);
        const startMs = forecastDaylight(noonMs, 0, start).sunsetMs - 59_000;
        return forecastDaylight(startMs, estMinutes, start).status === 'afterSunset';
    });

    expect(failingNames).toEqual([]);
});

it.each(['maclehose trail', '麥理浩徑', '麦理浩径'])('finds section 1 first for "%s"', (query) => {
    const names = filterTrails(trails, { ...EMPTY_TRAIL_FILTER, query }).map(({ name }) => name);

    expect(names.filter((name) => name.startsWith('MacLehose Trail'))[0]).toBe('MacLehose Trail 1');
});
