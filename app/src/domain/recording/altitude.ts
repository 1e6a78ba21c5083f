import { createElevationProfile, type ElevationSample } from '../map/elevationProfile';
import type { TrackSegment } from './activityRecord';

const MEDIAN_RADIUS = 2;

/**
 * Replaces each altitude with the median of the five around it. A receiver's altitude can leap by
 * 100 m for a point or two, and each leap would count as a climb.
 */
export function removeAltitudeSpikes(segment: TrackSegment): TrackSegment {
    return segment.map((point, index) => {
        // The window stays centred, so a steady climb keeps both of its ends.
        const radius = Math.min(MEDIAN_RADIUS, index, segment.length - 1 - index);
        const altitudesM = segment
            .slice(index - radius, index + radius + 1)
            .map(({ altitudeM }) => altitudeM)
            .filter((altitudeM) => altitudeM !== undefined)
            .sort((first, second) => first - second);
        return { ...point, altitudeM: altitudesM[Math.floor(altitudesM.length / 2)] };
    });
}

export function createTrackProfile(segments: readonly TrackSegment[]): ElevationSample[] {
    return createElevationProfile({
        type: 'MultiLineString',
        coordinates: segments.map((segment) =>
            segment.map(({ lat, lng, altitudeM }) =>
                altitudeM === undefined ? [lng, lat] : [lng, lat, altitudeM],
            ),
        ),
    });
}
