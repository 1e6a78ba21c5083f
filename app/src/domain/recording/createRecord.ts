import { calculateFigures } from './activityFigures';
import {
    joinSegments,
    MAX_RECORD_POINT_COUNT,
    type ActivityFigures,
    type ActivityRecord,
    type ActivitySummary,
    type TrackSegment,
} from './activityRecord';
import { removeAltitudeSpikes } from './altitude';
import { thinLines } from './thinning';

const OUTLINE_POINT_COUNT = 32;

export type ActivityDetails = Omit<ActivitySummary, keyof ActivityFigures | 'outline'>;

/** The figures come from all of `recordedSegments`, so thinning does not change them. */
export function createRecord(
    details: ActivityDetails,
    recordedSegments: readonly TrackSegment[],
): ActivityRecord {
    const segments = recordedSegments.map(removeAltitudeSpikes);
    const thinnedSegments = thinLines(segments, MAX_RECORD_POINT_COUNT);
    return {
        ...details,
        ...calculateFigures(segments),
        ...joinSegments(thinnedSegments),
        outline: thinLines(thinnedSegments, OUTLINE_POINT_COUNT).map((line) =>
            line.map(({ lat, lng }) => ({ lat, lng })),
        ),
    };
}
