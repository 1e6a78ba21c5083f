import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CONSULAR_HOTLINE, RESIDENTS_HOTLINE } from '../../domain/links';
import { RowGroup } from '../ui';
import { CallRow } from './CallRow';

export function Hotlines(): ReactElement {
    const { t } = useTranslation('travel');
    return (
        <RowGroup>
            <CallRow
                phone={RESIDENTS_HOTLINE}
                description={t('consulates.residentsHotline')}
                tone="danger"
            />
            <CallRow
                phone={CONSULAR_HOTLINE}
                description={t('consulates.ministryHotline')}
                tone="danger"
            />
        </RowGroup>
    );
}
