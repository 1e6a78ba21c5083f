import { useMemo, useState } from 'react';

import {
    getLensHeading,
    listDirectionLabels,
    listNearbyAttractions,
    type DirectionLabel,
} from '../../domain/arCamera/directionLabels';
import { calculateTurnDegrees } from '../../domain/arCamera/heading';
import type { CameraFacing } from '../../domain/arCamera/photoFrame';
import { MINUTE_MS } from '../../domain/time';
import { useGateways } from '../../providers/ServicesProvider';
import { useCollection } from '../../providers/useCollection';
import { useLocation } from '../Location/useLocation';
import { useHeading } from './useHeading';

/** Why no label is shown. */
export type NearbyProblem =
    'noPermission' | 'locating' | 'noCompass' | 'tooFar' | 'turnLeft' | 'turnRight';

interface NearbyLabels {
    labels: DirectionLabel[];
    problem: NearbyProblem | null;
}

/** Follows the position and the compass only while `isEnabled` is true. */
export function useNearbyLabels(isEnabled: boolean, facing: CameraFacing): NearbyLabels {
    const { clock } = useGateways();
    const { access, canLocate, fix } = useLocation({ isWatching: isEnabled });
    const heading = useHeading(isEnabled && canLocate);
    const { items } = useCollection('attractions');
    // The last known fix can be from somewhere else.
    const [minFixTimeMs] = useState(() => clock.getTimeMs() - MINUTE_MS);
    const nearbyAttractions = useMemo(
        () => (fix && fix.t >= minFixTimeMs ? listNearbyAttractions(fix, items) : null),
        [fix, minFixTimeMs, items],
    );

    if (!isEnabled) {
        return { labels: [], problem: null };
    }
    if (!canLocate || !access.isPrecise) {
        return { labels: [], problem: 'noPermission' };
    }
    if (heading === 'unavailable') {
        return { labels: [], problem: 'noCompass' };
    }
    if (heading === null || !nearbyAttractions) {
        return { labels: [], problem: 'locating' };
    }
    const [nearest] = nearbyAttractions;
    if (!nearest) {
        return { labels: [], problem: 'tooFar' };
    }
    const pose = { headingDegrees: heading, facing };
    const labels = listDirectionLabels(nearbyAttractions, pose);
    const turnDegrees = calculateTurnDegrees(getLensHeading(pose), nearest.bearingDegrees);
    const turn = turnDegrees < 0 ? 'turnLeft' : 'turnRight';
    return { labels, problem: labels.length > 0 ? null : turn };
}
