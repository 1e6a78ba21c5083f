import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EMERGENCY_NUMBER } from '../../domain/links';
import { Button, Screen, useLinks } from '../ui';

export function SosScreen(): ReactElement {
    const { t } = useTranslation();
    const { callNumber } = useLinks();
    return (
        <Screen title={t('tab.Sos')}>
            <Button
                icon="phone"
                variant="danger"
                label={t('call999')}
                onPress={() => callNumber(EMERGENCY_NUMBER)}
            />
        </Screen>
    );
}
