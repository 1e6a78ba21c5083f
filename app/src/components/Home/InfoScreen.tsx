import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Screen, SectionHeader } from '../ui';

export function InfoScreen(): ReactElement {
    const { t } = useTranslation(['home', 'common', 'alerts', 'firstAid', 'info', 'weather']);
    const navigation = useNavigation();
    return (
        <Screen title={t('common:tab.Info')}>
            <SectionHeader title={t('getHelp')} />
            <RowGroup>
                <ListRow
                    icon="medical-bag"
                    tone="danger"
                    title={t('firstAid:title')}
                    subtitle={t('firstAid:summary')}
                    onPress={() => navigation.navigate('FirstAid')}
                />
                <ListRow
                    icon="phone"
                    tone="danger"
                    title={t('info:helplines.title')}
                    subtitle={t('info:helplines.summary')}
                    onPress={() => navigation.navigate('Helplines')}
                />
                <ListRow
                    icon="hospital-marker"
                    tone="danger"
                    title={t('info:nearby.title')}
                    subtitle={t('info:nearby.summary')}
                    onPress={() => navigation.navigate('NearbyHelp')}
                />
            </RowGroup>
            <SectionHeader title={t('stayInformed')} />
            <RowGroup>
                <ListRow
                    icon="weather-partly-cloudy"
                    title={t('weather:title')}
                    subtitle={t('weatherSummary')}
                    onPress={() => navigation.navigate('Weather')}
                />
                <ListRow
                    icon="bell"
                    title={t('alerts:allAlerts')}
                    subtitle={t('alerts:allAlertsSummary')}
                    onPress={() => navigation.navigate('AlertList', { isTravelOnly: false })}
                />
                <ListRow
                    icon="shield-check"
                    title={t('info:guides.title')}
                    subtitle={t('info:guides.summary')}
                    onPress={() => navigation.navigate('SafetyGuides')}
                />
            </RowGroup>
        </Screen>
    );
}
