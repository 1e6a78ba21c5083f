import fc from 'fast-check';

import {
    coordinateArbitrary,
    lineArbitrary,
    PROPERTY_PARAMETERS,
} from '../../../../test/fixtures/arbitraries';
import {
    calculateExtent,
    calculateMetresPerPoint,
    fitCamera,
    fitCameraAroundCorner,
    MAX_FIT_ZOOM,
    MAX_ZOOM,
    panCamera,
    projectToScreen,
    projectToWorld,
    unprojectFromWorld,
    zoomCamera,
} from './viewport';

const SIZE = { width: 400, height: 600 };
const PADDING = { left: 20, top: 100, right: 60, bottom: 200 };
const PEAK = { lat: 22.27, lng: 114.15 };
const CAMERA = { center: projectToWorld(PEAK), zoom: 14 };

it('projects the equator at the prime meridian to the centre of the world', () => {
    expect(projectToWorld({ lat: 0, lng: 0 })).toEqual({ x: 0.5, y: 0.5 });
});

it('projects a pole to a finite point', () => {
    expect(projectToWorld({ lat: 90, lng: 0 }).y).toBeCloseTo(0);
});

it('recovers a coordinate from its projection', () => {
    fc.assert(
        fc.property(coordinateArbitrary, (coordinate) => {
            const { lat, lng } = unprojectFromWorld(projectToWorld(coordinate));

            expect(lat).toBeCloseTo(coordinate.lat, 9);
            expect(lng).toBeCloseTo(coordinate.lng, 9);
        }),
        PROPERTY_PARAMETERS,
    );
});

it('divides the 40,030 km equator into 256 points at zoom 0', () => {
    expect(calculateMetresPerPoint(0, 0) * 256).toBeCloseTo(40_030_000, -3);
});

describe('fitCamera', () => {
    it('keeps every coordinate inside the padding', () => {
        fc.assert(
            fc.property(lineArbitrary, (line) => {
                const viewport = { ...fitCamera(calculateExtent(line), SIZE, PADDING), ...SIZE };

                for (const { x, y } of line.map((point) => projectToScreen(point, viewport))) {
                    expect(Math.min(x - 20, 340 - x, y - 100, 400 - y)).toBeGreaterThan(-0.01);
                }
            }),
            PROPERTY_PARAMETERS,
        );
    });

    it('spans the padded width with a wide route', () => {
        const line = [PEAK, { ...PEAK, lng: 114.25 }];

        const viewport = { ...fitCamera(calculateExtent(line), SIZE, PADDING), ...SIZE };

        expect(line.map((point) => Math.round(projectToScreen(point, viewport).x))).toEqual([
            20, 340,
        ]);
    });

    it('limits the zoom for a single coordinate', () => {
        expect(fitCamera(calculateExtent([PEAK]), SIZE, PADDING).zoom).toBe(MAX_FIT_ZOOM);
    });

    it('shows Hong Kong for an empty list', () => {
        const { x } = projectToScreen(PEAK, {
            ...fitCamera(calculateExtent([]), SIZE, PADDING),
            ...SIZE,
        });

        expect(x).toBeGreaterThan(20);
        expect(x).toBeLessThan(340);
    });

    it('returns a finite camera when the padding exceeds the view', () => {
        const { center, zoom } = fitCamera(
            calculateExtent([PEAK]),
            { width: 10, height: 10 },
            PADDING,
        );

        expect([center.x, center.y, zoom].every(Number.isFinite)).toBe(true);
    });
});

it('fits a wide extent above a covered corner, at the full width', () => {
    const extent = calculateExtent([PEAK, { ...PEAK, lng: 114.25 }]);

    const camera = fitCameraAroundCorner(extent, SIZE, PADDING, { width: 50, height: 150 });

    expect(camera.zoom).toBe(fitCamera(extent, SIZE, PADDING).zoom);
});

it('moves the content with a pan', () => {
    const point = projectToScreen(PEAK, { ...panCamera(CAMERA, { x: 30, y: -40 }), ...SIZE });

    expect(point).toEqual({ x: expect.closeTo(230), y: expect.closeTo(260) });
});

it('keeps the location under the focus of a zoom', () => {
    const pannedCamera = panCamera(CAMERA, { x: 30, y: -40 });

    const zoomedCamera = zoomCamera(pannedCamera, 1.5, { x: 30, y: -40 });

    expect(projectToScreen(PEAK, { ...zoomedCamera, ...SIZE })).toEqual({
        x: expect.closeTo(230),
        y: expect.closeTo(260),
    });
});

it('stops zooming at the maximum', () => {
    expect(zoomCamera(CAMERA, 10, { x: 0, y: 0 }).zoom).toBe(MAX_ZOOM);
});
