import { mdiCrosshairsGps } from '@mdi/js';
import {
    BRAND_COLORS,
    calculateDistanceM,
    convertToCoordinate,
    getPathLines,
    type Path,
    type TrackingPoint,
} from '@waypost/common';
import { memo, type ReactElement } from 'react';
import { Circle, Marker, Pane, Polyline } from 'react-leaflet';

import { usePublishedCollection } from '../../api/content.api';
import { splitRouteAtGaps } from '../../domain/rescue';
import { usePalette } from '../../theme/usePalette';
import { CasedLine } from '../Map/CasedLine';
import { DistancePostLabels } from '../Map/DistancePostLabels';
import { MapButton } from '../Map/MapButton';
import { MARKER_ICONS } from '../Map/markerIcons';
import { OfficeMap } from '../Map/OfficeMap';
import classes from './style.module.css';

const POSITION_ZOOM = 16;
/** More labels would hide the route. */
const LABELLED_POST_COUNT = 5;

function PositionLayers({ point }: { point: TrackingPoint }): ReactElement {
    const posts = usePublishedCollection('distance-posts').data?.items ?? [];
    const postsByDistance = posts.toSorted(
        (first, second) => calculateDistanceM(point, first) - calculateDistanceM(point, second),
    );
    return (
        <>
            <DistancePostLabels posts={postsByDistance.slice(0, LABELLED_POST_COUNT)} />
            <Circle
                center={point}
                radius={point.accuracyM ?? 0}
                pathOptions={{ color: BRAND_COLORS.pink, weight: 1, fillOpacity: 0.18 }}
                interactive={false}
            />
            <Marker
                position={point}
                icon={MARKER_ICONS.position}
                title="Last position"
                zIndexOffset={1000}
            />
        </>
    );
}

interface SessionMapProps {
    points: TrackingPoint[];
    plannedPath: Path | null;
}

/** Memoized, because its parent renders every second to update the ages. */
export const SessionMap = memo(function SessionMap({
    points,
    plannedPath,
}: SessionMapProps): ReactElement {
    const palette = usePalette();
    const firstPoint = points[0];
    const lastPoint = points.at(-1);
    const segments = splitRouteAtGaps(points);
    const plannedLines = plannedPath
        ? getPathLines(plannedPath).map((line) => line.map(convertToCoordinate))
        : [];
    return (
        <>
            <OfficeMap
                // The view is fitted again only when there first is something to show.
                key={lastPoint ? 'route' : `plan-${plannedLines.length}`}
                label="Map of the route"
                fitTo={lastPoint ? points : plannedLines.flat()}
                renderButtons={(map) =>
                    lastPoint && (
                        <MapButton
                            label="Go to the last position"
                            icon={mdiCrosshairsGps}
                            onClick={() => map.setView(lastPoint, POSITION_ZOOM)}
                        />
                    )
                }
            >
                <Pane name="plannedTrail" className={classes.plannedTrailPane}>
                    <Polyline
                        positions={plannedLines}
                        pathOptions={{ color: palette.trailLine, weight: 12, opacity: 0.4 }}
                        interactive={false}
                    />
                </Pane>
                <Polyline
                    positions={points}
                    pathOptions={{ color: palette.recordedLine, weight: 3, dashArray: '2 8' }}
                    interactive={false}
                />
                <CasedLine lines={segments} color={palette.recordedLine} />
                {firstPoint && (
                    <Marker position={firstPoint} icon={MARKER_ICONS.start} title="Start" />
                )}
                {lastPoint && <PositionLayers point={lastPoint} />}
            </OfficeMap>
            <ul className={classes.legend} aria-label="Map key">
                {lastPoint && <li data-symbol="position">Last position</li>}
                {lastPoint && <li data-symbol="start">Start</li>}
                {lastPoint && <li data-symbol="route">Route</li>}
                {segments.length > 1 && <li data-symbol="gap">Positions missing</li>}
                {plannedPath && <li data-symbol="plan">Planned trail</li>}
            </ul>
        </>
    );
});
