import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/ServicesProvider';
import type { Settings } from '../../storage/settings.storage';
import { showToast } from './Toast';

/** Returns a function that saves settings and tells the user if that fails. */
export function useUpdateSettings(): (changedFields: Partial<Settings>) => void {
    const { t } = useTranslation();
    const { settings } = useServices();
    return (changedFields) => {
        settings.updateSettings(changedFields).catch(() => showToast(t('saveFailed')));
    };
}
