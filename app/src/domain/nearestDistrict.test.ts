import { findNearestDistrictId } from './nearestDistrict';

it.each([
    ['Sha Tin station', { lat: 22.3826, lng: 114.1875 }, 'sha-tin'],
    ['Tai O', { lat: 22.254, lng: 113.862 }, 'islands'],
    ['Macao', { lat: 22.1987, lng: 113.5439 }, null],
    ['London', { lat: 51.5, lng: -0.12 }, null],
])('finds the district nearest to %s', (_name, position, expectedDistrictId) => {
    expect(findNearestDistrictId(position)).toBe(expectedDistrictId);
});
