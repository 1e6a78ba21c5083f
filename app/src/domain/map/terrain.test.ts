import { PATH_UNITS_PER_POINT } from './svgPath';
import {
    calculateMainlandEdgeY,
    createTerrainPaths,
    doesTerrainCover,
    prepareTerrain,
} from './terrain';
import { calculateExtent, fitCamera, projectToWorld } from './viewport';

const SIZE = { width: 100, height: 100 };
const VIEWPORT = { center: projectToWorld({ lat: 22.3, lng: 114.2 }), zoom: 12, ...SIZE };

function createSquare(layer, elevationM, lng = 114.2) {
    const ring = [
        [lng - 0.01, 22.29],
        [lng + 0.01, 22.29],
        [lng + 0.01, 22.31],
        [lng - 0.01, 22.31],
        [lng - 0.01, 22.29],
    ];
    return { layer, name: null, elevationM, geometry: { type: 'Polygon', coordinates: [ring] } };
}

function createPeak(name, elevationM) {
    const geometry = { type: 'Point', coordinates: [114.2, 22.3] };
    return { layer: 'peak', name, elevationM, geometry };
}

it('draws areas in the order served, one path for each kind and elevation', () => {
    const terrain = prepareTerrain([
        createSquare('land', null),
        createSquare('contour', 50, 114.185),
        createSquare('contour', 50, 114.215),
        createSquare('contour', 100),
        createSquare('water', null),
    ]);

    const kinds = createTerrainPaths(terrain, VIEWPORT).map(({ kind }) => kind);

    expect(kinds).toEqual(['land', 'contour', 'contour', 'water']);
});

it('draws a fitted square from edge to edge', () => {
    const corners = [
        { lat: 22.29, lng: 114.19 },
        { lat: 22.31, lng: 114.21 },
    ];
    const camera = fitCamera(calculateExtent(corners), SIZE, {
        left: 0,
        top: 0,
        right: 0,
        bottom: 0,
    });
    const terrain = prepareTerrain([createSquare('land', null)]);

    const [{ pathData }] = createTerrainPaths(terrain, { ...camera, ...SIZE });

    const values = pathData.slice(1).split(' ');
    const yValues = values.filter((_, index) => index % 2 === 1);
    expect(yValues.map((value) => value / PATH_UNITS_PER_POINT)).toEqual([100, 100, 0, 0, 100]);
});

it('keeps an area that surrounds the whole view', () => {
    const terrain = prepareTerrain([createSquare('land', null)]);

    expect(createTerrainPaths(terrain, { ...VIEWPORT, zoom: 18 })).toHaveLength(1);
});

it('omits an area outside the view', () => {
    const terrain = prepareTerrain([createSquare('land', null, 113.9)]);

    expect(createTerrainPaths(terrain, VIEWPORT)).toEqual([]);
});

it('does not cover a view in another country', () => {
    const terrain = prepareTerrain([createSquare('land', null)]);
    const center = projectToWorld({ lat: 51.5, lng: 3.6 });

    expect(doesTerrainCover(terrain, { ...VIEWPORT, center })).toBe(false);
});

it('starts the mainland at the northern edge of the land', () => {
    const terrain = prepareTerrain([createSquare('land', null)]);
    const center = projectToWorld({ lat: 22.31, lng: 114.2 });

    expect(calculateMainlandEdgeY(terrain, { ...VIEWPORT, center })).toBeCloseTo(SIZE.height / 2);
});

it('covers nothing without features', () => {
    expect(doesTerrainCover(prepareTerrain([]), VIEWPORT)).toBe(false);
});

it('lists the named peaks from the highest', () => {
    const features = [createPeak('Low', 100), createPeak(null, 900), createPeak('High', 500)];

    expect(prepareTerrain(features).peaks.map(({ name }) => name)).toEqual(['High', 'Low']);
});

it('prepares the same features once', () => {
    const features = [createSquare('land', null)];

    expect(prepareTerrain(features)).toBe(prepareTerrain(features));
});
