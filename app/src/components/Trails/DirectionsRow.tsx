import type { Path } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPathStart } from '../../domain/map/lines';
import { Icon, ListRow, useLinks } from '../ui';

interface DirectionsRowProps {
    path: Path;
    startName?: string | null;
}

export function DirectionsRow({ path, startName }: DirectionsRowProps): ReactElement {
    const { t } = useTranslation('trails');
    const { openMaps } = useLinks();
    return (
        <ListRow
            icon="directions"
            title={t('directionsToStart')}
            subtitle={startName}
            trailing={<Icon name="open-in-new" size={20} color="secondaryText" />}
            onPress={() => openMaps(getPathStart(path))}
        />
    );
}
