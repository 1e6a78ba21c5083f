import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';

import type { Fix } from '../../app/src/domain/fix';

const DEFAULT_ACCURACY_M = 10;

type GpxFeature = ReturnType<typeof gpx>['features'][number];

function readTrackSegments({ geometry, properties }: GpxFeature): Fix[][] {
    if (geometry?.type !== 'LineString' && geometry?.type !== 'MultiLineString') {
        return [];
    }
    const isSingleSegment = geometry.type === 'LineString';
    const segments = isSingleSegment ? [geometry.coordinates] : geometry.coordinates;
    return segments.map((positions, segmentIndex) => {
        function getPointValues<Value>(name: string): (Value | null)[] {
            const values = properties?.coordinateProperties?.[name];
            return (isSingleSegment ? values : values?.[segmentIndex]) ?? [];
        }
        const times = getPointValues<string>('times');
        const accuraciesM = getPointValues<number>('hAccs');
        const speedsMps = getPointValues<number>('speeds');
        return positions
            .map(([lng = NaN, lat = NaN, altitudeM], index) => ({
                lat,
                lng,
                t: Date.parse(times[index] ?? ''),
                accuracyM: accuraciesM[index] ?? DEFAULT_ACCURACY_M,
                altitudeM: altitudeM ?? null,
                speedMps: speedsMps[index] ?? null,
                isMocked: false,
            }))
            .filter((fix) => !Number.isNaN(fix.t));
    });
}

/**
 * Returns the fixes of each `<trkseg>`, with the file's own times. A point without a time is
 * skipped. Throws when `gpxText` has no timed point.
 */
export function readGpxFixes(gpxText: string): Fix[][] {
    const segments = gpx(new DOMParser().parseFromString(gpxText, 'text/xml'))
        .features.flatMap(readTrackSegments)
        .filter((fixes) => fixes.length > 0);
    if (segments.length === 0) {
        throw new Error('gpxText must contain a track with at least 2 points that have a <time>');
    }
    return segments;
}
