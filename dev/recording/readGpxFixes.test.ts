import { readGpxFixes } from './readGpxFixes';

function createGpx(...segments: string[][]) {
    const body = segments.map((points) => `<trkseg>${points.join('')}</trkseg>`).join('');
    return `<gpx xmlns="http://www.topografix.com/GPX/1/1"><trk>${body}</trk></gpx>`;
}

function createPoint(second: number | null, children = '') {
    const time = second === null ? '' : `<time>1970-01-01T00:00:0${second}Z</time>`;
    return `<trkpt lat="22.3" lon="114.2">${time}${children}</trkpt>`;
}

it('returns one list of fixes for each segment', () => {
    const text = createGpx([createPoint(1), createPoint(2)], [createPoint(5), createPoint(6)]);

    expect(readGpxFixes(text).map((fixes) => fixes.map((fix) => fix.t))).toEqual([
        [1000, 2000],
        [5000, 6000],
    ]);
});

it('uses the accuracy of the file, and 10 m where it has none', () => {
    const text = createGpx([
        createPoint(1, '<extensions><hAcc>3.5</hAcc></extensions>'),
        createPoint(2),
    ]);

    expect(readGpxFixes(text)[0].map((fix) => fix.accuracyM)).toEqual([3.5, 10]);
});

it('skips a point without a time', () => {
    const text = createGpx([createPoint(1), createPoint(null), createPoint(3)]);

    expect(readGpxFixes(text)[0].map((fix) => fix.t)).toEqual([1000, 3000]);
});

it('keeps each time with its own point after a point without a time', () => {
    const text = createGpx([createPoint(null, '<ele>5</ele>'), createPoint(2, '<ele>7</ele>')]);

    expect(readGpxFixes(text)).toMatchObject([[{ t: 2000, altitudeM: 7 }]]);
});

it('reads a time without a zone as UTC, as GPX specifies', () => {
    const text = createGpx([createPoint(1), createPoint(2)]).replaceAll('Z<', '<');

    expect(readGpxFixes(text)[0][0].t).toBe(1000);
});

it('rejects a coordinate with a decimal comma', () => {
    const text = createGpx([createPoint(1), createPoint(2)]).replace('22.3', '22,3');

    expect(() => readGpxFixes(text)).toThrow('lat on line 1 must be a number, received "22,3"');
});

it('rejects a time that is not ISO 8601', () => {
    const text = createGpx([createPoint(null, '<time>01/02/2024 10:00</time>'), createPoint(2)]);

    expect(() => readGpxFixes(text)).toThrow('time on line 1 must be ISO 8601');
});

it.each([
    ['an empty', ''],
    ['a truncated', createGpx([createPoint(1), createPoint(2)]).slice(0, -20)],
])('rejects %s file', (_description, text) => {
    expect(() => readGpxFixes(text)).toThrow('gpxText must be a complete XML document');
});

it('rejects a file without timed points', () => {
    const text = createGpx([createPoint(null), createPoint(null)]);

    expect(() => readGpxFixes(text)).toThrow('<time>');
});
