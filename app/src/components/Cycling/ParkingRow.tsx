import type { BikeParking } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, useLinks } from '../ui';

interface ParkingRowProps {
    site: BikeParking;
    /** Sites have no names, so their location describes them. */
    location: string;
}

export function ParkingRow({ site, location }: ParkingRowProps): ReactElement {
    const { t } = useTranslation('cycling');
    const { openMaps } = useLinks();
    const title = t('spaceCount', { count: site.spaces });
    return (
        <ListRow
            icon="parking"
            title={title}
            subtitle={location}
            trailing={
                <IconButton
                    variant="tonal"
                    icon="directions"
                    label={t('directionsTo', { site: `${title}, ${location}` })}
                    onPress={() => openMaps(site)}
                />
            }
        />
    );
}
