import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui';
import type { MapCamera } from './useMapCamera';

interface MapButtonsProps {
    mapCamera: MapCamera;
    hasPosition: boolean;
    hasZoomButtons: boolean;
}

export function MapButtons({
    mapCamera,
    hasPosition,
    hasZoomButtons,
}: MapButtonsProps): ReactElement {
    const { t } = useTranslation('map');
    const { mode, zoomBy, followPosition, fitExtent } = mapCamera;
    const isFollowing = mode === 'follow';
    return (
        <>
            {hasZoomButtons && (
                <>
                    <IconButton
                        variant="map"
                        icon="plus"
                        label={t('zoomIn')}
                        onPress={() => zoomBy(1)}
                    />
                    <IconButton
                        variant="map"
                        icon="minus"
                        label={t('zoomOut')}
                        onPress={() => zoomBy(-1)}
                    />
                </>
            )}
            {hasPosition ? (
                <IconButton
                    variant="map"
                    icon={isFollowing ? 'crosshairs-gps' : 'crosshairs'}
                    color={isFollowing ? 'mint' : 'white'}
                    label={t('follow')}
                    isSelected={isFollowing}
                    onPress={isFollowing ? fitExtent : followPosition}
                />
            ) : (
                <IconButton
                    variant="map"
                    icon="fit-to-screen-outline"
                    label={t('showEverything')}
                    onPress={fitExtent}
                />
            )}
        </>
    );
}
