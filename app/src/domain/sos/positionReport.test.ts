import type { Fix } from '../fix';
import { MINUTE_MS } from '../time';
import { createPositionReport } from './positionReport';

const FIX: Fix = {
    lat: 22.3,
    lng: 114.2,
    t: 0,
    accuracyM: 6,
    altitudeM: null,
    speedMps: null,
    isMocked: false,
};
// 0.001° of latitude is 111 m.
const createPostToNorth = (id: string, degrees: number) => ({
    id,
    lat: FIX.lat + degrees,
    lng: FIX.lng,
});

it('gives the nearest post with the distance and bearing to it', () => {
    const posts = [createPostToNorth('M001', 0.003), createPostToNorth('M002', -0.001)];

    expect(createPositionReport(FIX, posts, 0).post).toEqual({
        id: 'M002',
        distanceM: expect.closeTo(111, 0),
        bearingDegrees: 180,
    });
});

it('omits a post more than 500 m away', () => {
    expect(createPositionReport(FIX, [createPostToNorth('M001', 0.005)], 0).post).toBeNull();
});

it('omits the post for an imprecise fix', () => {
    const report = createPositionReport(
        { ...FIX, accuracyM: 2000 },
        [createPostToNorth('M001', 0)],
        0,
    );

    expect(report).toMatchObject({ isImprecise: true, post: null });
});

it('omits the grid reference outside Hong Kong', () => {
    expect(
        createPositionReport({ ...FIX, lat: 35.68, lng: 139.77 }, [], 0).gridReference,
    ).toBeNull();
});

it('marks a fix as stale from 2 minutes of age', () => {
    const reports = [2 * MINUTE_MS - 1, 2 * MINUTE_MS].map((nowMs) =>
        createPositionReport(FIX, [], nowMs),
    );

    expect(reports.map((report) => report.isStale)).toEqual([false, true]);
});
