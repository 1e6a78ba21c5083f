import { calculateBearingDegrees, calculateDistanceM, type Coordinate } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { COLLECTION_RADIUS_M, type FixAssessment } from '../../domain/stamps/assessFix';
import { useFormatter } from '../../providers/useFormatter';
import { Banner, type IconName } from '../ui';

const APPEARANCES = {
    valid: { icon: 'map-marker-check', tone: 'success' },
    tooFar: { icon: 'walk', tone: 'success' },
    missing: { icon: 'crosshairs-question', tone: 'warning' },
    stale: { icon: 'clock-alert-outline', tone: 'warning' },
    inaccurate: { icon: 'map-marker-radius', tone: 'warning' },
    mocked: { icon: 'map-marker-off', tone: 'danger' },
} as const satisfies Record<FixAssessment, { icon: IconName; tone: string }>;

interface PositionNoticeProps {
    assessment: FixAssessment;
    position: Coordinate | null;
    spot: Coordinate;
}

/** Says whether the stamp can be collected from here, and what to do if not. */
export function PositionNotice({ assessment, position, spot }: PositionNoticeProps): ReactElement {
    const { t } = useTranslation('stamps');
    const formatter = useFormatter();
    const values = {
        radiusM: COLLECTION_RADIUS_M,
        distance: position && formatter.formatDistance(calculateDistanceM(position, spot)),
        direction: position && formatter.formatDirection(calculateBearingDegrees(position, spot)),
    };
    return (
        <Banner
            {...APPEARANCES[assessment]}
            title={t(`assessment.${assessment}.title`, values)}
            message={t(`assessment.${assessment}.message`, values)}
        />
    );
}
