import { calculateDistanceM, convertToCoordinate, getPathLines } from '@waypost/common';
import type { Coordinate, Path } from '@waypost/common';

export interface ElevationSample {
    distanceM: number;
    elevationM: number;
}

export interface ElevationRange {
    minM: number;
    maxM: number;
}

/**
 * Skips positions without an elevation. The gaps between lines add no distance. A simplified path
 * is shorter than the route, so distances are scaled to end at `publishedLengthM`, if given.
 */
export function createElevationProfile(path: Path, publishedLengthM?: number): ElevationSample[] {
    const samples: ElevationSample[] = [];
    let distanceM = 0;
    for (const line of getPathLines(path)) {
        let previous: Coordinate | undefined;
        for (const position of line) {
            const coordinate = convertToCoordinate(position);
            distanceM += previous ? calculateDistanceM(previous, coordinate) : 0;
            previous = coordinate;
            if (position[2] !== undefined) {
                samples.push({ distanceM, elevationM: position[2] });
            }
        }
    }
    const scale = publishedLengthM && distanceM > 0 ? publishedLengthM / distanceM : 1;
    return samples.map((sample) => ({ ...sample, distanceM: sample.distanceM * scale }));
}

export function calculateElevationRange(samples: readonly ElevationSample[]): ElevationRange {
    return {
        minM: samples.reduce((minM, { elevationM }) => Math.min(minM, elevationM), Infinity),
        maxM: samples.reduce((maxM, { elevationM }) => Math.max(maxM, elevationM), -Infinity),
    };
}

/** Keeps both ends and evenly spaced samples between them, at most `maxCount` in all. */
export function reduceSamples(
    samples: readonly ElevationSample[],
    maxCount: number,
): ElevationSample[] {
    const lastIndex = samples.length - 1;
    const stride = Math.max(1, Math.ceil(lastIndex / (maxCount - 1)));
    return samples.filter((_, index) => index % stride === 0 || index === lastIndex);
}
