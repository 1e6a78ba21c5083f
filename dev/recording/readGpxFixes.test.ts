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

it('rejects a file without timed points', () => {
    const text = createGpx([createPoint(null), createPoint(null)]);

    expect(() => readGpxFixes(text)).toThrow('<time>');
});
