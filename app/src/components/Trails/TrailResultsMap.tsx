import type { Trail } from '@waypost/common';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPathMidpoint } from '../../domain/map/lines';
import type { MapPin } from '../../domain/map/mapPin';
import { listMainCoordinates } from '../Map/mapContent';
import { useSelection } from '../Map/useSelection';
import { ResultsMap } from './ResultsMap';
import { TrailCard } from './TrailCard';

/** With more results than this, lines would hide the terrain and slow the native map. */
const MAX_DRAWN_TRAIL_COUNT = 200;

interface TrailResultsMapProps {
    trails: readonly Trail[];
    attribution?: string;
}

export function TrailResultsMap({ trails, attribution }: TrailResultsMapProps): ReactElement {
    const { t } = useTranslation('trails');
    const [selectedTrail, selectionProps] = useSelection(trails);
    const pins = useMemo(
        () =>
            trails.map(({ id, name, path }): MapPin => ({
                id,
                kind: 'trail',
                title: name,
                ...getPathMidpoint(path),
            })),
        [trails],
    );
    const paths = useMemo(
        () => (trails.length <= MAX_DRAWN_TRAIL_COUNT ? trails.map(({ path }) => path) : []),
        [trails],
    );
    const coordinates = useMemo(
        () => listMainCoordinates({ otherRoutes: paths, pins }),
        [paths, pins],
    );
    return (
        <ResultsMap
            route={selectedTrail?.path}
            fitKey={selectedTrail?.id}
            otherRoutes={paths}
            fitTo={selectedTrail ? undefined : coordinates}
            clusteredPins={{
                pins,
                describeCluster: ({ length: count }) => ({
                    kind: 'trail',
                    title: t('trailCount', { count }),
                    label: String(count),
                }),
            }}
            {...selectionProps}
            attribution={attribution}
            card={selectedTrail && <TrailCard trail={selectedTrail} hasThumbnail={false} />}
        />
    );
}
