import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../ui';

export function OutdoorScreen(): ReactElement {
    const { t } = useTranslation();
    return <Screen title={t('tab.Outdoor')}></Screen>;
}
