import type { BikeParking } from '@waypost/common';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapPin } from '../../domain/map/mapPin';
import { abbreviateSpaceCount } from '../../domain/trails/parking';
import type { ClusteredPins } from '../Map/usePinMarkers';

/** The parking layer. A cluster shows the total spaces of its sites. */
export function useParkingPins(sites: readonly BikeParking[]): ClusteredPins {
    const { t } = useTranslation('cycling');
    return useMemo(() => {
        const spaceCountsById = new Map(sites.map(({ id, spaces }) => [id, spaces]));
        return {
            pins: sites.map(({ id, lat, lng, spaces }): MapPin => ({
                id,
                lat,
                lng,
                kind: 'parking',
                title: t('spaceCount', { count: spaces }),
                label: abbreviateSpaceCount(spaces),
            })),
            describeCluster(pins) {
                const spaceCount = pins.reduce(
                    (total, { id }) => total + (spaceCountsById.get(id) ?? 0),
                    0,
                );
                return {
                    kind: 'parking',
                    title: t('parkingCluster', { siteCount: pins.length, spaceCount }),
                    label: abbreviateSpaceCount(spaceCount),
                };
            },
        };
    }, [sites, t]);
}
