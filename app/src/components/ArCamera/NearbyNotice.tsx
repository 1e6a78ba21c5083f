import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_LABEL_DISTANCE_M } from '../../domain/arCamera/directionLabels';
import { useFormatter } from '../../providers/useFormatter';
import { LocationPrompt } from '../Location/LocationPrompt';
import { Banner } from '../ui';
import type { NearbyProblem } from './useNearbyLabels';

const PROBLEM_ICONS = {
    locating: 'crosshairs-gps',
    noCompass: 'compass-off-outline',
    tooFar: 'map-marker-distance',
    turnLeft: 'arrow-left',
    turnRight: 'arrow-right',
} as const;

export function NearbyNotice({ problem }: { problem: NearbyProblem }): ReactElement {
    const { t } = useTranslation('guide');
    const distance = useFormatter().formatDistance(MAX_LABEL_DISTANCE_M);
    return problem === 'noPermission' ? (
        <LocationPrompt message={t('nearby.noPermission')} isPreciseRequired />
    ) : (
        <Banner icon={PROBLEM_ICONS[problem]} title={t(`nearby.${problem}`, { distance })} />
    );
}
