import { DISTRICT_IDS, type DistrictId } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, type SheetProps } from '../ui';
import { useDistrictName } from './useDistrictName';

interface DistrictSheetProps extends Omit<SheetProps, 'title'> {
    /** Null follows the phone's location. */
    value: DistrictId | null;
    onChange: (districtId: DistrictId | null) => void;
}

export function DistrictSheet(props: DistrictSheetProps): ReactElement {
    const { t } = useTranslation('info');
    const getDistrictName = useDistrictName();
    return (
        <OptionSheet<DistrictId | null>
            {...props}
            title={t('district.choose')}
            options={[
                {
                    value: null,
                    label: t('district.automatic'),
                    description: t('district.automaticHint'),
                },
                ...DISTRICT_IDS.map((id) => ({ value: id, label: getDistrictName(id) })),
            ]}
        />
    );
}
