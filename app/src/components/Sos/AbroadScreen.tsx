import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../ui';
import { AbroadCalls } from './AbroadCalls';

/** For a traveller whose phone has no fix, so that the SOS screen cannot tell where they are. */
export function AbroadScreen(): ReactElement {
    const { t } = useTranslation('sos');
    return (
        <Screen title={t('abroad.title')}>
            <AbroadCalls />
        </Screen>
    );
}
