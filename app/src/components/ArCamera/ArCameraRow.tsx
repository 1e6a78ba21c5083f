import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { drawRect } from '../Guide/artwork/kit';
import { ShapeCanvas } from '../Guide/artwork/ShapeCanvas';
import { AppText, Icon, Touchable } from '../ui';
import { CAMERA_ICON } from './filterArtwork';
import { useStyles } from './style';
import { useCameraPermission } from './useCameraPermission';

const PICTURE = [drawRect('peach', -40, -40, 80, 80), CAMERA_ICON];

/** The More tab's entry to the camera: a card of its own, hidden when the camera is denied. */
export function ArCameraRow(): ReactElement | null {
    const { t } = useTranslation('guide');
    const styles = useStyles();
    const navigation = useNavigation();
    const { isCameraOffered } = useCameraPermission();
    if (!isCameraOffered) {
        return null;
    }
    return (
        <Touchable onPress={() => navigation.navigate('ArCamera')} style={styles.entry}>
            <View style={styles.entryPicture}>
                <View style={StyleSheet.absoluteFill}>
                    <ShapeCanvas
                        shape={PICTURE}
                        viewBox="-40 -40 80 80"
                        width="100%"
                        height="100%"
                    />
                </View>
            </View>
            <View style={styles.entryText}>
                <AppText variant="bodyStrong">{t('camera.title')}</AppText>
                <AppText variant="secondary">{t('camera.summary')}</AppText>
            </View>
            <Icon name="chevron-right" color="secondaryText" />
        </Touchable>
    );
}
