import {
    calculateBearingDegrees,
    calculateDistanceM,
    DEFAULT_DISTRICT_ID,
    DISTRICTS,
    type BikeParking,
    type Coordinate,
    type DistrictId,
} from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findNearestDistrictId } from '../../domain/nearestDistrict';
import { useFormatter } from '../../providers/useFormatter';
import { RowGroup } from '../ui';
import { useDistrictName } from '../Weather/useDistrictName';
import { ParkingRow } from './ParkingRow';

interface ParkingCardProps {
    site: BikeParking;
    /** Locates the site from this district. */
    districtId?: DistrictId | null;
    /** Without a district, locates the site from the user; without both, from its own district. */
    position?: Coordinate | null;
}

export function ParkingCard({ site, districtId, position }: ParkingCardProps): ReactElement {
    const { t } = useTranslation('cycling');
    const formatter = useFormatter();
    const getDistrictName = useDistrictName();

    function describeOffset(origin: Coordinate): { distance: string; direction: string } {
        return {
            distance: formatter.formatDistance(calculateDistanceM(origin, site)),
            direction: formatter.formatDirection(calculateBearingDegrees(origin, site)),
        };
    }

    function describeLocation(): string {
        if (position && !districtId) {
            return t('offsetFromYou', describeOffset(position));
        }
        const originId = districtId ?? findNearestDistrictId(site) ?? DEFAULT_DISTRICT_ID;
        return t('offsetFromDistrict', {
            ...describeOffset(DISTRICTS[originId]),
            district: getDistrictName(originId),
        });
    }

    return (
        <RowGroup>
            <ParkingRow site={site} location={describeLocation()} />
        </RowGroup>
    );
}
