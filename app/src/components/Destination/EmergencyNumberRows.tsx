import type { EmergencyNumbers } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallRow } from '../Consulates/CallRow';
import { ListRow, RowGroup } from '../ui';

export function EmergencyNumberRows({ numbers }: Pick<EmergencyNumbers, 'numbers'>): ReactElement {
    const { t } = useTranslation('travel');
    return (
        <RowGroup>
            {numbers.length === 0 && (
                <ListRow
                    icon="phone-off"
                    title={t('destination.noNumbers')}
                    subtitle={t('destination.noNumbersMessage')}
                />
            )}
            {numbers.map(({ phone, services }) => (
                <CallRow
                    key={phone}
                    phone={phone}
                    tone="danger"
                    description={
                        services.map((service) => t(`service.${service}`)).join(' · ') ||
                        t('service.general')
                    }
                />
            ))}
        </RowGroup>
    );
}
