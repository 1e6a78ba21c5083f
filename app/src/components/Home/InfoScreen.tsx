import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { ListRow, RowGroup, Screen } from '../ui';

export function InfoScreen(): ReactElement {
    const { t } = useTranslation(['common', 'alerts']);
    const navigation = useNavigation();
    return (
        <Screen title={t('tab.Info')}>
            <RowGroup>
                <ListRow
                    icon="bell"
                    title={t('alerts:allAlerts')}
                    subtitle={t('alerts:allAlertsSummary')}
                    onPress={() => navigation.navigate('AlertList', { isTravelOnly: false })}
                />
            </RowGroup>
        </Screen>
    );
}
