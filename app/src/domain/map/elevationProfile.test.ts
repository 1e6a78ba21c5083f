import { createElevationProfile, reduceSamples } from './elevationProfile';

it('spreads the published length over the lines and not over a gap', () => {
    const samples = createElevationProfile(
        {
            type: 'MultiLineString',
            coordinates: [
                [
                    [114, 22.3, 10],
                    [114, 22.31, 20],
                ],
                [
                    [114, 22.4, 30],
                    [114, 22.41, 40],
                ],
            ],
        },
        3000,
    );

    expect(samples.map(({ distanceM }) => Math.round(distanceM))).toEqual([0, 1500, 1500, 3000]);
});

it('has no samples for a path without elevations', () => {
    const coordinates = [
        [114, 22.3],
        [114, 22.31],
    ];

    expect(createElevationProfile({ type: 'LineString', coordinates }, 1000)).toEqual([]);
});

it('reduces a long profile and keeps its ends', () => {
    const samples = Array.from({ length: 11 }, (_, distanceM) => ({ distanceM, elevationM: 0 }));

    expect(reduceSamples(samples, 4).map(({ distanceM }) => distanceM)).toEqual([0, 4, 8, 10]);
});
