import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../ui';
import { CacheSettings } from './CacheSettings';
import { DisplaySettings } from './DisplaySettings';
import { NotificationSettings } from './NotificationSettings';

export function SettingsScreen(): ReactElement {
    const { t } = useTranslation('settings');
    return (
        <Screen title={t('title')}>
            <NotificationSettings />
            <DisplaySettings />
            <CacheSettings />
        </Screen>
    );
}
