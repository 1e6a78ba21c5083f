import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, useWindowDimensions } from 'react-native';

import { createTheme, ThemeContext, useTheme } from '../../theme';
import { EmptyState, Screen, useLinks } from '../ui';
import { CameraSession } from './CameraSession';
import { useCameraPermission } from './useCameraPermission';

export function ArCameraScreen(): ReactElement {
    const { t } = useTranslation(['guide', 'common']);
    const { openSettings } = useLinks();
    const { status, requestPermission } = useCameraPermission();
    const isFocused = useIsFocused();
    const { textScale } = useTheme();
    const { fontScale } = useWindowDimensions();
    const darkTheme = useMemo(
        () => createTheme(true, textScale, fontScale),
        [textScale, fontScale],
    );

    if (status === 'granted') {
        return (
            <ThemeContext value={darkTheme}>
                {isFocused && <StatusBar barStyle="light-content" />}
                <CameraSession />
            </ThemeContext>
        );
    }
    const isUndetermined = status === 'undetermined';
    return (
        <Screen title={t('camera.title')}>
            {status && (
                <EmptyState
                    icon={isUndetermined ? 'camera' : 'camera-off'}
                    title={t(isUndetermined ? 'camera.permissionTitle' : 'camera.deniedTitle')}
                    message={t('camera.permissionMessage')}
                    action={
                        status === 'blocked'
                            ? { label: t('common:openSettings'), onPress: openSettings }
                            : { label: t('camera.allow'), onPress: requestPermission }
                    }
                />
            )}
        </Screen>
    );
}
