import Flatbush from 'flatbush';

import type { Path } from '../fields';
import {
    calculateDistanceM,
    EARTH_RADIUS_M,
    RADIANS_PER_DEGREE,
    type Coordinate,
} from './distance';
import { convertToCoordinate, getPathLines } from './path';

export interface PathProjection {
    /** The point of the path that is nearest to the queried coordinate. */
    nearestPoint: Coordinate;
    distanceM: number;
    /** The length of the path from its start to `nearestPoint`. */
    distanceAlongM: number;
}

interface Segment {
    start: Coordinate;
    end: Coordinate;
    distanceAlongM: number;
}

const METRES_PER_LAT_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Answers nearest-point queries on a path in logarithmic time. */
export class PathIndex {
    readonly lengthM: number;
    private readonly segments: Segment[] = [];
    private readonly tree: Flatbush;
    /** Scales longitudes so that both axes of `tree` have the same unit. */
    private readonly lngScale: number;

    constructor(path: Path) {
        let distanceAlongM = 0;
        for (const line of getPathLines(path)) {
            let start: Coordinate | undefined;
            for (const end of line.map(convertToCoordinate)) {
                if (start) {
                    this.segments.push({ start, end, distanceAlongM });
                    distanceAlongM += calculateDistanceM(start, end);
                }
                start = end;
            }
        }
        this.lengthM = distanceAlongM;
        this.lngScale = Math.cos(this.getSegment(0).start.lat * RADIANS_PER_DEGREE);
        this.tree = new Flatbush(this.segments.length);
        for (const { start, end } of this.segments) {
            this.tree.add(
                Math.min(start.lng, end.lng) * this.lngScale,
                Math.min(start.lat, end.lat),
                Math.max(start.lng, end.lng) * this.lngScale,
                Math.max(start.lat, end.lat),
            );
        }
        this.tree.finish();
    }

    findNearestProjection(coordinate: Coordinate): PathProjection {
        // The segment with the nearest bounding box gives an upper bound on the distance.
        const [segmentIndex = 0] = this.tree.neighbors(
            coordinate.lng * this.lngScale,
            coordinate.lat,
            1,
        );
        const upperBound = this.projectOntoSegment(coordinate, this.getSegment(segmentIndex));
        return this.findProjectionsWithin(coordinate, upperBound.distanceM).reduce(
            (nearest, candidate) => (candidate.distanceM < nearest.distanceM ? candidate : nearest),
            upperBound,
        );
    }

    /** Returns one projection for each segment that passes within `radiusM` of `coordinate`. */
    findProjectionsWithin(coordinate: Coordinate, radiusM: number): PathProjection[] {
        const x = coordinate.lng * this.lngScale;
        const y = coordinate.lat;
        const radius = radiusM / METRES_PER_LAT_DEGREE;
        return this.tree
            .search(x - radius, y - radius, x + radius, y + radius)
            .map((segmentIndex) =>
                this.projectOntoSegment(coordinate, this.getSegment(segmentIndex)),
            )
            .filter((projection) => projection.distanceM <= radiusM);
    }

    private getSegment(segmentIndex: number): Segment {
        const segment = this.segments[segmentIndex];
        if (!segment) {
            throw new RangeError(
                `segmentIndex must be below ${this.segments.length}, received ${segmentIndex}`,
            );
        }
        return segment;
    }

    private projectOntoSegment(coordinate: Coordinate, segment: Segment): PathProjection {
        const { start, end } = segment;
        const segmentX = (end.lng - start.lng) * this.lngScale;
        const segmentY = end.lat - start.lat;
        const squaredLength = segmentX * segmentX + segmentY * segmentY;
        const dotProduct =
            (coordinate.lng - start.lng) * this.lngScale * segmentX +
            (coordinate.lat - start.lat) * segmentY;
        const fraction =
            squaredLength === 0 ? 0 : Math.min(1, Math.max(0, dotProduct / squaredLength));
        const nearestPoint = {
            lat: start.lat + segmentY * fraction,
            lng: start.lng + (end.lng - start.lng) * fraction,
        };
        return {
            nearestPoint,
            distanceM: calculateDistanceM(coordinate, nearestPoint),
            distanceAlongM: segment.distanceAlongM + calculateDistanceM(start, nearestPoint),
        };
    }
}
