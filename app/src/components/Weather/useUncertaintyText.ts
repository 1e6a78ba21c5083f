import { useTranslation } from 'react-i18next';

import type { WarningReport } from '../../domain/weather/weatherReport';
import { useFormatter } from '../../providers/useFormatter';

/** Says why the list of warnings cannot be relied on; null when it can. */
export function useUncertaintyText({
    isCurrent,
    checkAgeMs,
}: WarningReport): { title: string; message: string } | null {
    const { t } = useTranslation('weather');
    const formatter = useFormatter();
    if (isCurrent) {
        return null;
    }
    return checkAgeMs === null || checkAgeMs < 0
        ? { title: t('warningsUnknown'), message: t('checkObservatory') }
        : {
              title: t('warningsOutdated'),
              message: t('checkedAgo', { age: formatter.formatAge(checkAgeMs) }),
          };
}
