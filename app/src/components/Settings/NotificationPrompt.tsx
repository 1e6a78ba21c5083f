import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/ServicesProvider';
import { useAppSelector } from '../../store/useAppSelector';
import { Banner } from '../ui';

/** Explains notifications before the system asks. Shows until the user has answered. */
export function NotificationPrompt(): ReactElement | null {
    const { t } = useTranslation('settings');
    const { pushService } = useServices();
    const permission = useAppSelector((state) => state.pushService.permission);
    if (permission !== 'undetermined') {
        return null;
    }
    return (
        <Banner
            icon="bell-ring-outline"
            title={t('promptTitle')}
            message={t('promptMessage')}
            action={{ label: t('allow'), onPress: () => void pushService.requestPermission() }}
        />
    );
}
