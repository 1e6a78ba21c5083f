import type { Attraction } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPermitStatus, type PermitStatus } from '../../domain/guide/attractions';
import { Banner, type IconName } from '../ui';

export const PERMIT_ICONS: Record<PermitStatus, IconName> = {
    required: 'card-account-details-outline',
    unknown: 'help-circle-outline',
    notRequired: 'check-circle-outline',
};

export function PermitNotice({ attraction }: { attraction: Attraction }): ReactElement {
    const { t } = useTranslation('guide');
    const status = getPermitStatus(attraction);
    return (
        <Banner
            icon={PERMIT_ICONS[status]}
            tone={status === 'notRequired' ? 'neutral' : 'warning'}
            title={t(`permit.${status}.title`)}
            message={status === 'notRequired' ? undefined : t(`permit.${status}.message`)}
        />
    );
}
