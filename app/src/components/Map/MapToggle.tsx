import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui';

interface MapToggleProps {
    isMapShown: boolean;
    onChange: (isMapShown: boolean) => void;
}

/** The header button that switches between a list and its map. */
export function MapToggle({ isMapShown, onChange }: MapToggleProps): ReactElement {
    const { t } = useTranslation('map');
    return (
        <IconButton
            icon={isMapShown ? 'format-list-bulleted' : 'map-outline'}
            label={t(isMapShown ? 'showList' : 'showMap')}
            onPress={() => onChange(!isMapShown)}
        />
    );
}
