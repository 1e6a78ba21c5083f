import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { ListRow, RowGroup, Screen } from '../ui';

export function MoreScreen(): ReactElement {
    const { t } = useTranslation(['common', 'settings']);
    const navigation = useNavigation();
    return (
        <Screen title={t('tab.More')}>
            <RowGroup>
                <ListRow
                    icon="cog"
                    title={t('settings:title')}
                    subtitle={t('settings:summary')}
                    onPress={() => navigation.navigate('Settings')}
                />
            </RowGroup>
        </Screen>
    );
}
