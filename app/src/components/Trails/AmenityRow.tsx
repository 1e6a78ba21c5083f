import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrailAmenity } from '../../domain/trails/trailAmenities';
import { useFormatter } from '../../providers/useFormatter';
import { PIN_APPEARANCES } from '../Map/MarkerImages';
import { ListRow } from '../ui';

/** Distances along a trail are approximate, so they are rounded to this step. */
const DISTANCE_STEP_M = 100;

export function AmenityRow({ amenity, distanceAlongM }: TrailAmenity): ReactElement {
    const { t } = useTranslation('trails');
    const formatter = useFormatter();
    const roundedM = Math.round(distanceAlongM / DISTANCE_STEP_M) * DISTANCE_STEP_M;
    const location =
        roundedM === 0
            ? t('atStart')
            : t('afterDistance', { distance: formatter.formatDistance(roundedM) });
    return (
        <ListRow
            icon={PIN_APPEARANCES[amenity.type].icon}
            title={`${t(`amenity.${amenity.type}`)} · ${location}`}
            subtitle={amenity.name}
        />
    );
}
