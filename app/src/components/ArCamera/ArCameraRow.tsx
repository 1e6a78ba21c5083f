import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { drawRect } from '../Guide/artwork/kit';
import { PictureRow } from '../Guide/PictureRow';
import { CAMERA_ICON } from './filterArtwork';
import { useCameraPermission } from './useCameraPermission';

const PICTURE = [drawRect('peach', -40, -40, 80, 80), CAMERA_ICON];

/** The More tab's entry to the camera: a card of its own, hidden when the camera is denied. */
export function ArCameraRow(): ReactElement | null {
    const { t } = useTranslation('guide');
    const navigation = useNavigation();
    const { isCameraOffered } = useCameraPermission();
    if (!isCameraOffered) {
        return null;
    }
    return (
        <PictureRow
            picture={PICTURE}
            title={t('camera.title')}
            subtitle={t('camera.summary')}
            onPress={() => navigation.navigate('ArCamera')}
        />
    );
}
