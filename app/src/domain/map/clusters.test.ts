import fc from 'fast-check';

import { lineArbitrary, PROPERTY_PARAMETERS } from '../../../../test/fixtures/arbitraries';
import { ClusterIndex } from './clusters';
import { projectToWorld } from './viewport';

const VIEWPORT = {
    center: projectToWorld({ lat: 22.35, lng: 114.1 }),
    zoom: 10,
    width: 400,
    height: 400,
};
// 111 m apart.
const SITES = [
    { id: 'south', lat: 22.35, lng: 114.1 },
    { id: 'north', lat: 22.351, lng: 114.1 },
];

it('puts every visible item in exactly one cluster', () => {
    fc.assert(
        fc.property(lineArbitrary, (coordinates) => {
            const items = coordinates.map((coordinate, index) => ({
                ...coordinate,
                id: `${index}`,
            }));

            const clusters = new ClusterIndex(items).listClusters(VIEWPORT);

            const ids = clusters.flatMap((cluster) => cluster.items.map(({ id }) => id));
            expect(ids.sort()).toEqual(items.map(({ id }) => id).sort());
        }),
        PROPERTY_PARAMETERS,
    );
});

it.each([
    [10, 1],
    [17, 2],
])('at zoom %d shows two neighbours as %d pins', (zoom, expectedCount) => {
    const clusters = new ClusterIndex(SITES).listClusters({ ...VIEWPORT, zoom });

    expect(clusters).toHaveLength(expectedCount);
});

it('omits items far outside the view', () => {
    const center = projectToWorld({ lat: 22.5, lng: 114.3 });

    expect(new ClusterIndex(SITES).listClusters({ ...VIEWPORT, center, zoom: 16 })).toEqual([]);
});

it('splits a cluster at its split zoom', () => {
    const index = new ClusterIndex(SITES);
    const [{ splitZoom }] = index.listClusters(VIEWPORT);

    expect(index.listClusters({ ...VIEWPORT, zoom: splitZoom })).toHaveLength(2);
});
