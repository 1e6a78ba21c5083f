import { selectFeaturedTrails } from './featuredTrails';

function createTrail(id, region, difficulty, distanceKm, startLat) {
    const path = { type: 'LineString', coordinates: [[114, startLat]] };
    return { id, region, difficulty, distanceKm, path };
}

const TRAILS = [
    createTrail('short', 'East', 1, 2, 22.3),
    createTrail('long', 'East', 3, 9, 22.4),
    createTrail('difficult', 'East', 5, 20, 22.2),
    createTrail('western', 'West', 2, 4, 22.5),
];

function selectIds(position) {
    return selectFeaturedTrails(TRAILS, position).map(({ trail }) => trail.id);
}

it('orders trails by the distance to their start', () => {
    expect(selectIds({ lat: 22.42, lng: 114 })).toEqual(['long', 'western', 'short', 'difficult']);
});

it("suggests each region's longest trail that is not difficult when the position is unknown", () => {
    expect(selectIds(null)).toEqual(['long', 'western']);
});
