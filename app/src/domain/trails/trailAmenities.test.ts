import { createTrail } from '../../../../test/fixtures/trails';
import { findAmenitiesAlong } from './trailAmenities';

const TRAIL = createTrail({ distanceKm: 3 });

it('lists amenities in walking order with their distance from the start', () => {
    // The finish and the midpoint.
    const amenities = [22.248, 22.239].map((lat) => ({ lat, lng: 114.2405 }));

    const results = findAmenitiesAlong(TRAIL, amenities, 100);

    expect(results.map(({ distanceAlongM }) => Math.round(distanceAlongM))).toEqual([1500, 3000]);
});

it('omits an amenity beyond the radius', () => {
    // 0.002° of longitude is 206 m.
    expect(findAmenitiesAlong(TRAIL, [{ lat: 22.239, lng: 114.242 }], 100)).toEqual([]);
});
