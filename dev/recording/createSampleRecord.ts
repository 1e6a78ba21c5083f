import { calculateDistanceM, calculateLineLengthM, type Coordinate } from '@waypost/common';

import { sumBy } from '../../app/src/domain/recording/activityFigures';
import type { ActivityRecord } from '../../app/src/domain/recording/activityRecord';
import { createRecord, type ActivityDetails } from '../../app/src/domain/recording/createRecord';
import { roundPoint } from '../../app/src/domain/recording/pointSampler';
import { HONG_KONG_UTC_OFFSET_MINUTES, SECOND_MS } from '../../app/src/domain/time';
import { convertOffset } from './simulateMovement';

type SamplePosition = Coordinate & { altitudeM?: number };

/** A line to the east that winds 100 m to each side, with its points about 6.6 m apart. */
export function createWindingLine(pointCount: number): SamplePosition[] {
    return Array.from({ length: pointCount }, (_, index) => ({
        ...convertOffset([index * 6, 100 * Math.sin(index / 25)]),
        altitudeM: 300 + 200 * Math.sin(index / 150),
    }));
}

/** A record of `lines`, covered at one speed in `durationS`. */
export function createSampleRecord(
    lines: readonly (readonly SamplePosition[])[],
    details: Partial<ActivityDetails> = {},
): ActivityRecord {
    const { startedAt = '2027-01-09T01:00:00.000Z', durationS = 3600 } = details;
    const startedAtMs = Date.parse(startedAt);
    const msPerMetre = (durationS * SECOND_MS) / sumBy(lines, calculateLineLengthM);
    let coveredM = 0;
    const segments = lines.map((line) =>
        line.map((position, index) => {
            coveredM += calculateDistanceM(line[index - 1] ?? position, position);
            return roundPoint({ ...position, t: startedAtMs + coveredM * msPerMetre });
        }),
    );
    return createRecord(
        {
            id: 'record-1',
            kind: 'hike',
            trailId: null,
            routeName: null,
            startedAt,
            endedAt: new Date(startedAtMs + durationS * SECOND_MS).toISOString(),
            utcOffsetMinutes: HONG_KONG_UTC_OFFSET_MINUTES,
            durationS,
            steps: null,
            isStepCountPartial: false,
            ...details,
        },
        segments,
    );
}
