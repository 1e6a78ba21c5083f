import {
    mdiAccessPoint,
    mdiBattery,
    mdiBatteryAlertVariantOutline,
    mdiCrosshairsGps,
    mdiHiking,
    mdiHomeClockOutline,
    mdiSignText,
} from '@mdi/js';
import {
    calculateBearingDegrees,
    findNearest,
    getCompassPoint,
    PathIndex,
    type CompassPoint,
    type Path,
    type RescueSession,
    type TrackingPoint,
} from '@waypost/common';
import { useMemo, type ReactElement } from 'react';

import { usePublishedCollection } from '../../api/content.api';
import { formatDistance } from '../../domain/formatText';
import { formatDateTime, formatDuration } from '../../domain/formatTime';
import type { SessionAges } from '../../domain/rescue';
import { Fact } from './Fact';
import classes from './style.module.css';

const LOW_BATTERY_PERCENT = 20;
const POOR_ACCURACY_M = 100;

const DIRECTION_NAMES: Record<CompassPoint, string> = {
    n: 'north',
    ne: 'north-east',
    e: 'east',
    se: 'south-east',
    s: 'south',
    sw: 'south-west',
    w: 'west',
    nw: 'north-west',
};

function NearestPostFact({ point }: { point: TrackingPoint }): ReactElement {
    const posts = usePublishedCollection('distance-posts');
    const nearest = findNearest(point, posts.data?.items ?? []);
    const label = `Nearest distance post${posts.data?.isSample ? ' (sample data)' : ''}`;
    if (!nearest) {
        const value = { pending: 'Loading…', error: 'Could not load', success: 'None listed' };
        return <Fact icon={mdiSignText} label={label} value={value[posts.status]} />;
    }
    const direction = getCompassPoint(calculateBearingDegrees(nearest.item, point));
    return (
        <Fact
            icon={mdiSignText}
            label={label}
            value={nearest.item.id}
            note={`Position is ${formatDistance(nearest.distanceM)} ${DIRECTION_NAMES[direction]} of it`}
        />
    );
}

function AccuracyFact({ point: { accuracyM, altitudeM } }: { point: TrackingPoint }): ReactElement {
    return (
        <Fact
            icon={mdiCrosshairsGps}
            tone={(accuracyM ?? 0) >= POOR_ACCURACY_M ? 'warning' : 'success'}
            label="Accuracy"
            value={accuracyM === undefined ? 'Not reported' : `±${formatDistance(accuracyM)}`}
            note={altitudeM !== undefined && `Altitude about ${Math.round(altitudeM)} m`}
        />
    );
}

function BatteryFact({ batteryPercent }: Pick<RescueSession, 'batteryPercent'>): ReactElement {
    const isLow = batteryPercent !== null && batteryPercent <= LOW_BATTERY_PERCENT;
    return (
        <Fact
            icon={isLow ? mdiBatteryAlertVariantOutline : mdiBattery}
            tone={isLow ? 'danger' : 'success'}
            label="Battery at last contact"
            value={batteryPercent === null ? 'Not reported' : `${Math.round(batteryPercent)}%`}
            note={isLow && 'Low'}
        />
    );
}

function ReturnFact({
    returnAt,
    overdueMs,
}: {
    returnAt?: string;
    overdueMs: number;
}): ReactElement {
    const isOverdue = overdueMs > 0;
    const duration = formatDuration(Math.abs(overdueMs));
    return (
        <Fact
            icon={mdiHomeClockOutline}
            tone={isOverdue ? 'danger' : 'success'}
            label="Planned return"
            value={returnAt ? formatDateTime(returnAt) : 'Not given'}
            note={returnAt && (isOverdue ? `Overdue by ${duration}` : `In ${duration}`)}
        />
    );
}

interface SessionFactsProps {
    session: RescueSession;
    ages: SessionAges;
    plannedPath: Path | null;
}

export function SessionFacts({ session, ages, plannedPath }: SessionFactsProps): ReactElement {
    const { tripPlan, lastUploadAt } = session;
    const point = session.points.at(-1);
    const pathIndex = useMemo(() => plannedPath && new PathIndex(plannedPath), [plannedPath]);
    const projection = point && pathIndex?.findNearestProjection(point);
    return (
        <ul className={classes.facts}>
            {point && <NearestPostFact point={point} />}
            {point && <AccuracyFact point={point} />}
            <Fact
                icon={mdiAccessPoint}
                tone={ages.isContactStale ? 'danger' : 'success'}
                label="Last contact"
                value={lastUploadAt ? `${formatDuration(ages.contactAgeMs)} ago` : 'At the start'}
            />
            <BatteryFact batteryPercent={session.batteryPercent} />
            <ReturnFact returnAt={tripPlan?.plannedReturnAt} overdueMs={ages.overdueMs ?? 0} />
            {(tripPlan?.trailName ?? tripPlan?.trailId) && (
                <Fact
                    icon={mdiHiking}
                    label="Planned trail"
                    value={tripPlan?.trailName ?? tripPlan?.trailId}
                    note={
                        projection
                            ? `Position is ${formatDistance(projection.distanceM)} from it`
                            : !plannedPath && 'Not shown on the map'
                    }
                />
            )}
        </ul>
    );
}
