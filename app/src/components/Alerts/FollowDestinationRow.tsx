import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../store/useAppSelector';
import { SwitchRow, useUpdateSettings } from '../ui';

interface FollowDestinationRowProps {
    countryCode: string;
    destination: string;
}

export function FollowDestinationRow({
    countryCode,
    destination,
}: FollowDestinationRowProps): ReactElement {
    const { t } = useTranslation('alerts');
    const updateSettings = useUpdateSettings();
    const followedCountryCodes = useAppSelector((state) => state.settings.followedCountryCodes);
    const otherCountryCodes = followedCountryCodes.filter((code) => code !== countryCode);
    return (
        <SwitchRow
            icon="star-outline"
            title={t('follow', { destination })}
            subtitle={t('followHint')}
            value={followedCountryCodes.includes(countryCode)}
            onChange={(isFollowed) =>
                updateSettings({
                    followedCountryCodes: isFollowed
                        ? [...otherCountryCodes, countryCode]
                        : otherCountryCodes,
                })
            }
        />
    );
}
