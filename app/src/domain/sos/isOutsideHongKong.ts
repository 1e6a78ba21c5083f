import { PathIndex, type Coordinate } from '@waypost/common';

import type { Fix } from '../fix';
import { HONG_KONG_BOUNDARY } from './hongKongBoundary';

/** Covers the simplification of `HONG_KONG_BOUNDARY`. */
const BOUNDARY_TOLERANCE_M = 120;
const BOUNDARY_INDEX = new PathIndex({ type: 'LineString', coordinates: HONG_KONG_BOUNDARY });

/** Even-odd rule: a ray due east from a point inside crosses the ring an odd number of times. */
function isInsideBoundary({ lat, lng }: Coordinate): boolean {
    const crossedEdges = HONG_KONG_BOUNDARY.filter(([startLng, startLat], index) => {
        const [endLng, endLat] = HONG_KONG_BOUNDARY[index + 1] ?? [startLng, startLat];
        const spansLat = startLat > lat !== endLat > lat;
        return (
            spansLat &&
            lng < startLng + ((lat - startLat) / (endLat - startLat)) * (endLng - startLng)
        );
    });
    return crossedEdges.length % 2 === 1;
}

/** False for a fix whose accuracy circle reaches Hong Kong, so that a doubtful fix keeps 999 first. */
export function isOutsideHongKong(fix: Pick<Fix, 'lat' | 'lng' | 'accuracyM'>): boolean {
    const radiusM = (fix.accuracyM ?? 0) + BOUNDARY_TOLERANCE_M;
    return (
        !isInsideBoundary(fix) && BOUNDARY_INDEX.findProjectionsWithin(fix, radiusM).length === 0
    );
}
