import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArCameraRow } from '../ArCamera/ArCameraRow';
import { GuideCard } from '../Guide/GuideCard';
import { StampCardRow } from '../Stamps/StampCardRow';
import { ListRow, RowGroup, Screen } from '../ui';

export function MoreScreen(): ReactElement {
    const { t } = useTranslation(['common', 'privacy', 'settings']);
    const navigation = useNavigation();
    return (
        <Screen title={t('tab.More')}>
            <GuideCard />
            <StampCardRow />
            <ArCameraRow />
            <RowGroup>
                <ListRow
                    icon="cog"
                    title={t('settings:title')}
                    subtitle={t('settings:summary')}
                    onPress={() => navigation.navigate('Settings')}
                />
                <ListRow
                    icon="shield-lock"
                    title={t('privacy:title')}
                    subtitle={t('privacy:summary')}
                    onPress={() => navigation.navigate('Privacy')}
                />
                <ListRow
                    icon="information"
                    title={t('privacy:about.title')}
                    subtitle={t('privacy:about.summary')}
                    onPress={() => navigation.navigate('About')}
                />
            </RowGroup>
        </Screen>
    );
}
