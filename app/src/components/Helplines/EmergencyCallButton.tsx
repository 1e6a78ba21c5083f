import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EMERGENCY_NUMBER } from '../../domain/links';
import { Button, useLinks, type ButtonProps } from '../ui';

export function EmergencyCallButton({ style }: Pick<ButtonProps, 'style'>): ReactElement {
    const { t } = useTranslation();
    const { callNumber } = useLinks();
    return (
        <Button
            variant="danger"
            icon="phone"
            label={t('call999')}
            style={style}
            onPress={() => callNumber(EMERGENCY_NUMBER)}
        />
    );
}
