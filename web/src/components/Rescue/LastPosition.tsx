import { mdiClockAlertOutline, mdiClockCheckOutline, mdiMapMarker } from '@mdi/js';
import { formatGridReference, type TrackingPoint } from '@waypost/common';
import type { ReactElement } from 'react';

import { formatCoordinate } from '../../domain/formatText';
import { formatDateTime, formatDuration } from '../../domain/formatTime';
import type { SessionAges } from '../../domain/rescue';
import { CopyIconButton, Icon } from '../ui';
import classes from './style.module.css';

interface LastPositionProps {
    point: TrackingPoint | undefined;
    ages: SessionAges;
}

export function LastPosition({ point, ages }: LastPositionProps): ReactElement {
    if (!point || ages.positionAgeMs === null) {
        return (
            <section className={classes.lastPosition} aria-label="Last position">
                <div className={classes.gridReference}>No position yet</div>
                Tracking was started, but the phone has not sent a position.
            </section>
        );
    }
    const gridReference = formatGridReference(point);
    const coordinates = formatCoordinate(point);
    const description = [gridReference, coordinates, `at ${formatDateTime(point.t)}`];
    return (
        <section className={classes.lastPosition} aria-label="Last position">
            <div className={classes.positionHeading}>
                <Icon path={mdiMapMarker} size={18} />
                Last position · {formatDateTime(point.t)}
            </div>
            <div className={classes.positionValues}>
                <div>
                    <div className={classes.gridReference}>{gridReference}</div>
                    <div className={classes.coordinates}>{coordinates}</div>
                </div>
                <CopyIconButton name="position" value={description.filter(Boolean).join(' | ')} />
            </div>
            <div className={classes.age} data-stale={ages.isPositionStale}>
                <Icon path={ages.isPositionStale ? mdiClockAlertOutline : mdiClockCheckOutline} />
                {formatDuration(ages.positionAgeMs)} old
            </div>
        </section>
    );
}
