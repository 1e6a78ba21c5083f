import fc from 'fast-check';

import { coordinateArbitrary, PROPERTY_PARAMETERS } from '../../../../test/fixtures/arbitraries';
import { placePeakLabels } from './peakLabels';
import { doBoxesOverlap, doesBoxContain } from './plane';
import { projectToWorld } from './viewport';

const CENTER = projectToWorld({ lat: 22.35, lng: 114.1 });
const VIEWPORT = { center: CENTER, zoom: 11, width: 400, height: 400 };

const peaksArbitrary = fc.array(
    fc.record({
        name: fc.constantFrom('Tai Mo Shan', '大帽山', 'Mount Collinson'),
        point: coordinateArbitrary.map(projectToWorld),
    }),
    { minLength: 20, maxLength: 60 },
);

it('never overlaps two labels', () => {
    fc.assert(
        fc.property(peaksArbitrary, (peaks) => {
            const labels = placePeakLabels(peaks, VIEWPORT);

            for (const label of labels) {
                expect(labels.filter(({ box }) => doBoxesOverlap(box, label.box))).toEqual([label]);
            }
        }),
        PROPERTY_PARAMETERS,
    );
});

it('keeps every label inside the view', () => {
    const viewBox = { left: 0, top: 0, right: 400, bottom: 400 };
    fc.assert(
        fc.property(peaksArbitrary, (peaks) =>
            placePeakLabels(peaks, VIEWPORT).every(({ box }) => doesBoxContain(viewBox, box)),
        ),
        PROPERTY_PARAMETERS,
    );
});

it('labels the higher of two peaks at one point', () => {
    const peaks = ['High', 'Low'].map((name) => ({ name, point: CENTER }));

    expect(placePeakLabels(peaks, VIEWPORT).map(({ name }) => name)).toEqual(['High']);
});

it('puts the name on the side away from the route', () => {
    const routePoints = [{ x: 220, y: 200 }];

    const [label] = placePeakLabels([{ name: 'High', point: CENTER }], VIEWPORT, routePoints);

    expect(label.side).toBe('left');
});

it('omits a name that a route would run through on both sides', () => {
    const routePoints = Array.from({ length: 30 }, (_, index) => ({ x: 110 + 6 * index, y: 200 }));

    expect(placePeakLabels([{ name: 'High', point: CENTER }], VIEWPORT, routePoints)).toEqual([]);
});
