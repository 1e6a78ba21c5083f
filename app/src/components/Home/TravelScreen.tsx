import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActiveAlertsSection } from '../Alerts/ActiveAlertsSection';
import { FeatureTile, Screen, TileGrid } from '../ui';

export function TravelScreen(): ReactElement {
    const { t } = useTranslation(['common', 'alerts']);
    const navigation = useNavigation();
    return (
        <Screen title={t('tab.Travel')}>
            <ActiveAlertsSection />
            <TileGrid>
                <FeatureTile
                    icon="airplane-alert"
                    title={t('alerts:travelAlerts')}
                    onPress={() => navigation.navigate('AlertList', { isTravelOnly: true })}
                />
            </TileGrid>
        </Screen>
    );
}
