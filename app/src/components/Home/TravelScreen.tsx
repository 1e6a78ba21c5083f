import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/ServicesProvider';
import { ActiveAlertsSection } from '../Alerts/ActiveAlertsSection';
import { ActiveRecordingCard } from '../Record/ActiveRecordingCard';
import { NotificationPrompt } from '../Settings/NotificationPrompt';
import { ListRow, RowGroup, Screen } from '../ui';
import { useWeather } from '../Weather/useWeather';
import { WeatherCard } from '../Weather/WeatherCard';

export function TravelScreen(): ReactElement {
    const { t } = useTranslation(['common', 'alerts']);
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
            <NotificationPrompt />
        </Screen>
    );
}
