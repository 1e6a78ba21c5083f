import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/ServicesProvider';
import { useDialog } from '../ui';

/** Returns a function that asks for confirmation, stops tracking, and resolves whether it did. */
export function useStopTracking(): () => Promise<boolean> {
    const { t } = useTranslation('tracking');
    const { tracking } = useServices();
    const showDialog = useDialog();

    return async () => {
        const isConfirmed = await showDialog({
            title: t('stop.title'),
            message: t('stop.message'),
            confirmLabel: t('stop.confirm'),
            cancelLabel: t('stop.cancel'),
            isDestructive: true,
        });
        if (isConfirmed) {
            await tracking.stop();
        }
        return isConfirmed;
    };
}
