import { serializeGpx } from './gpx';

const POINT = { lat: 22.25, lng: 114.2, t: Date.parse('2027-01-11T01:00:00Z') };

it('keeps markup in the track name as text', () => {
    expect(serializeGpx('<b>A&B</b>', [])).toContain('<name>&#60;b&#62;A&#38;B&#60;/b&#62;</name>');
});

it('writes one trkseg for each segment', () => {
    expect(serializeGpx('Hike', [[POINT], [POINT]]).match(/<trkseg>/g)).toHaveLength(2);
});

it('writes a point with its elevation before its time', () => {
    expect(serializeGpx('Hike', [[{ ...POINT, altitudeM: 284 }]])).toContain(
        '<trkpt lat="22.250000" lon="114.200000"><ele>284.0</ele><time>2027-01-11T01:00:00.000Z</time></trkpt>',
    );
});
