import { createTrail } from '../../../../test/fixtures/trails';
import { findAmenitiesAlong } from './trailAmenities';

const { path } = createTrail();

it('lists amenities in walking order with their distance from the start', () => {
    // 0.009° of latitude is 1,001 m.
    const amenities = [22.248, 22.239].map((lat) => ({ lat, lng: 114.2405 }));

    const results = findAmenitiesAlong(path, amenities, 100);

    expect(results.map(({ distanceAlongM }) => Math.round(distanceAlongM))).toEqual([1001, 2002]);
});

it('omits an amenity beyond the radius', () => {
    // 0.002° of longitude is 206 m.
    expect(findAmenitiesAlong(path, [{ lat: 22.239, lng: 114.242 }], 100)).toEqual([]);
});
