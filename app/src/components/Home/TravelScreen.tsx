import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/ServicesProvider';
import { ActiveAlertsSection } from '../Alerts/ActiveAlertsSection';
import { ActiveRecordingCard } from '../Record/ActiveRecordingCard';
import { NotificationPrompt } from '../Settings/NotificationPrompt';
import { FeatureTile, ListRow, RowGroup, Screen, TileGrid } from '../ui';
import { useWeather } from '../Weather/useWeather';
import { WeatherCard } from '../Weather/WeatherCard';

export function TravelScreen(): ReactElement {
    const { t } = useTranslation(['common', 'alerts', 'phrasebook', 'travel']);
    const navigation = useNavigation();
    const { alerts } = useServices();
    const weather = useWeather();
    return (
        <Screen
            title={t('tab.Travel')}
            onRefresh={() => Promise.all([alerts.refresh(), weather.refresh()])}
        >
            <ActiveRecordingCard />
            <WeatherCard />
            <ActiveAlertsSection />
            <RowGroup>
                <ListRow
                    icon="airplane-alert"
                    title={t('alerts:travelAlerts')}
                    subtitle={t('alerts:travelAlertsSummary')}
                    onPress={() => navigation.navigate('AlertList', { isTravelOnly: true })}
                />
            </RowGroup>
            <TileGrid>
                <FeatureTile
                    icon="translate"
                    title={t('phrasebook:title')}
                    onPress={() => navigation.navigate('Phrasebook')}
                />
                <FeatureTile
                    icon="bank"
                    title={t('travel:consulates.title')}
                    onPress={() => navigation.navigate('Consulates')}
                />
                <FeatureTile
                    icon="boom-gate-up"
                    title={t('travel:border.title')}
                    onPress={() => navigation.navigate('BorderWaits')}
                />
                <FeatureTile
                    icon="bag-suitcase"
                    title={t('travel:customs.title')}
                    onPress={() => navigation.navigate('Customs')}
                />
            </TileGrid>
            <NotificationPrompt />
        </Screen>
    );
}
