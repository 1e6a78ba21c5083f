import type { Trail } from '@waypost/common';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapPin } from '../../domain/map/mapPin';
import { useCollection } from '../../providers/useCollection';
import { useSelection } from '../Map/useSelection';
import { RowGroup, type ScreenProps } from '../ui';
import { AmenityRow } from './AmenityRow';
import { FullScreenMap } from './FullScreenMap';
import { MissingRouteScreen } from './MissingRouteScreen';
import { useTrailAmenities } from './useTrailAmenities';

function TrailMap({ trail, attribution }: { trail: Trail; attribution?: string }): ReactElement {
    const { t } = useTranslation('trails');
    const amenities = useTrailAmenities(trail);
    const pins = useMemo(
        () =>
            amenities.map(({ amenity: { id, lat, lng, type, name } }): MapPin => ({
                id,
                lat,
                lng,
                kind: type,
                title: `${t(`amenity.${type}`)} · ${name}`,
            })),
        [amenities, t],
    );
    const [selectedPin, selectionProps] = useSelection(pins);
    const selectedAmenity = amenities.find(({ amenity }) => amenity.id === selectedPin?.id);
    return (
        <FullScreenMap
            route={trail.path}
            clusteredPins={{
                pins,
                describeCluster: ({ length: count }) => ({
                    kind: 'amenities',
                    title: t('facilityCount', { count }),
                    label: String(count),
                }),
            }}
            {...selectionProps}
            attribution={attribution}
            card={
                selectedAmenity && (
                    <RowGroup>
                        <AmenityRow {...selectedAmenity} />
                    </RowGroup>
                )
            }
        />
    );
}

export function TrailMapScreen({ route }: ScreenProps<'TrailMap'>): ReactElement {
    const { t } = useTranslation('trails');
    const trails = useCollection('trails');
    const trail = trails.items.find(({ id }) => id === route.params.trailId);
    return trail ? (
        <TrailMap trail={trail} attribution={trails.data?.attribution} />
    ) : (
        <MissingRouteScreen title={t('title')} collection={trails} />
    );
}
