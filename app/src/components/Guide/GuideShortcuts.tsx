import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCameraPermission } from '../ArCamera/useCameraPermission';
import { Button, useLayoutStyles } from '../ui';
import { useStyles } from './style';

export function GuideShortcuts(): ReactElement {
    const { t } = useTranslation(['guide', 'stamps']);
    const styles = useStyles();
    const layout = useLayoutStyles();
    const navigation = useNavigation();
    const { isCameraOffered } = useCameraPermission();
    return (
        <View style={styles.shortcuts}>
            <Button
                variant="outline"
                icon="stamper"
                label={t('stamps:title')}
                onPress={() => navigation.navigate('StampCard')}
                style={layout.buttonInRow}
            />
            {isCameraOffered && (
                <Button
                    variant="outline"
                    icon="camera"
                    label={t('camera.title')}
                    onPress={() => navigation.navigate('ArCamera')}
                    style={layout.buttonInRow}
                />
            )}
        </View>
    );
}
