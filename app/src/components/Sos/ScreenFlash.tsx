import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';

import { useServices } from '../../providers/ServicesProvider';
import { useAppSelector } from '../../store/useAppSelector';
import { useTheme } from '../../theme';
import { AppText } from '../ui';
import { useStyles } from './style';

/** Covers the app with the flashlight's pattern. The signal bar stays below it. */
export function ScreenFlash(): ReactElement {
    const { t } = useTranslation('sos');
    const styles = useStyles();
    const { isLargeText } = useTheme();
    const { flashlight } = useServices();
    const { isLit, fallbackReason } = useAppSelector((state) => state.flashlight);

    useEffect(() => {
        if (Platform.OS !== 'android') {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            flashlight.stop();
            return true;
        });
        return () => subscription.remove();
    }, [flashlight]);

    return (
        <View testID="screen-flash" style={[styles.screenFlash, isLit && styles.litScreenFlash]}>
            <View accessible aria-live="polite" style={styles.screenFlashNote}>
                <AppText variant={isLargeText ? 'caption' : 'label'} color="white">
                    {t(`flashlight.${fallbackReason ?? 'screenOn'}`)}
                </AppText>
                <AppText variant={isLargeText ? 'caption' : 'secondary'} color="mint">
                    {t('flashlight.screenAdvice')}
                </AppText>
            </View>
        </View>
    );
}
