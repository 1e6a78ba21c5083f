import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EMERGENCY_NUMBER } from '../../domain/links';
import { isOutsideHongKong } from '../../domain/sos/isOutsideHongKong';
import { useAppSelector } from '../../store/useAppSelector';
import { Button, useLinks, type ButtonProps } from '../ui';

/** Calls 999, or opens the local emergency numbers when the last fix is outside Hong Kong. */
export function EmergencyCallButton({ style }: Pick<ButtonProps, 'style'>): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { callNumber } = useLinks();
    const isAbroad = useAppSelector(
        ({ locationService: { lastFix } }) => lastFix !== null && isOutsideHongKong(lastFix),
    );
    return (
        <Button
            variant="danger"
            icon="phone"
            label={t(isAbroad ? 'callForHelp' : 'call999')}
            style={style}
            onPress={() =>
                isAbroad ? navigation.navigate('SosAbroad') : callNumber(EMERGENCY_NUMBER)
            }
        />
    );
}
