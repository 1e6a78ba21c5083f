import { abbreviateSpaceCount, findParkingNear } from './parking';

it.each([
    [0, '0'],
    [999, '999'],
    [1000, '1k'],
    [1299, '1.2k'],
    [42_908, '42k'],
])('abbreviates %d spaces as %s', (spaceCount, expectedLabel) => {
    expect(abbreviateSpaceCount(spaceCount)).toBe(expectedLabel);
});

// 0.01° of latitude is 1,112 m.
it.each([
    [22.305, 'site'],
    [22.31, undefined],
])('for a site at latitude %d finds %s within 1 km', (lat, expectedId) => {
    const result = findParkingNear({ lat: 22.3, lng: 114 }, [{ id: 'site', lat, lng: 114 }]);

    expect(result?.item.id).toBe(expectedId);
});
