import type { Path } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPathFinish, getPathStart } from '../../domain/map/lines';
import { findParkingNear } from '../../domain/trails/parking';
import { useCollection } from '../../providers/useCollection';
import { useFormatter } from '../../providers/useFormatter';
import { RowGroup, SectionHeader } from '../ui';
import { CapacityNote } from './CapacityNote';
import { ParkingRow } from './ParkingRow';

/** The nearest site to each end of a route. Absent when neither end has one. */
export function RouteParking({ path }: { path: Path }): ReactElement | null {
    const { t } = useTranslation('cycling');
    const formatter = useFormatter();
    const sites = useCollection('parking').items;
    const ends = [
        { key: 'fromStart', coordinate: getPathStart(path) },
        { key: 'fromFinish', coordinate: getPathFinish(path) },
    ] as const;
    const rows = ends.flatMap(({ key, coordinate }) => {
        const nearest = findParkingNear(coordinate, sites);
        if (!nearest) {
            return [];
        }
        const location = t(key, { distance: formatter.formatDistance(nearest.distanceM) });
        return <ParkingRow key={key} site={nearest.item} location={location} />;
    });
    if (rows.length === 0) {
        return null;
    }
    return (
        <>
            <SectionHeader title={t('parkingNearRoute')} />
            <RowGroup>{rows}</RowGroup>
            <CapacityNote />
        </>
    );
}
