import type { Trail } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PIN_APPEARANCES } from '../Map/MarkerImages';
import { ListRow, RowGroup, SectionHeader } from '../ui';
import { AmenityRow } from './AmenityRow';
import { useTrailAmenities } from './useTrailAmenities';

export function TrailFacilities({ trail }: { trail: Trail }): ReactElement {
    const { t } = useTranslation('trails');
    const amenities = useTrailAmenities(trail);
    const { facilities, distancePostIds } = trail;
    const locatedTypes = amenities.map(({ amenity }) => amenity.type);
    // The trail names its facility types even when the amenities have not been downloaded.
    const unlocatedTypes = facilities.filter((type) => !locatedTypes.includes(type));
    const postRange = [...new Set([distancePostIds[0], distancePostIds.at(-1)])].join('–');
    return (
        <>
            <SectionHeader title={t('facilities')} />
            <RowGroup>
                {amenities.map((trailAmenity) => (
                    <AmenityRow key={trailAmenity.amenity.id} {...trailAmenity} />
                ))}
                {unlocatedTypes.map((type) => (
                    <ListRow
                        key={type}
                        icon={PIN_APPEARANCES[type].icon}
                        title={t(`amenity.${type}`)}
                    />
                ))}
                {![...facilities, ...locatedTypes].includes('water') && (
                    <ListRow
                        icon="water-off"
                        tone="warning"
                        title={t('noWaterTitle')}
                        subtitle={t('noWaterMessage')}
                    />
                )}
                {distancePostIds.length > 0 && (
                    <ListRow
                        icon="sign-direction"
                        title={t('distancePosts', { range: postRange })}
                        subtitle={t('distancePostsMessage')}
                    />
                )}
            </RowGroup>
        </>
    );
}
