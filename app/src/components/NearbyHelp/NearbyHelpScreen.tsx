import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencyCallButton } from '../Helplines/EmergencyCallButton';
import { MapToggle } from '../Map/MapToggle';
import { Screen } from '../ui';
import { DistrictPicker } from './DistrictPicker';
import { FacilityResults } from './FacilityResults';
import { useSearchOrigin } from './useSearchOrigin';

export function NearbyHelpScreen(): ReactElement {
    const { t } = useTranslation('info');
    const origin = useSearchOrigin();
    const [isMapShown, setIsMapShown] = useState(false);

    if (!origin.coordinate) {
        return (
            <Screen
                title={t('nearby.title')}
                footer={origin.problem !== 'farAway' && <EmergencyCallButton />}
            >
                <DistrictPicker origin={origin} />
            </Screen>
        );
    }
    return (
        <Screen
            title={t('nearby.title')}
            isScrollable={false}
            headerActions={<MapToggle isMapShown={isMapShown} onChange={setIsMapShown} />}
        >
            <FacilityResults
                origin={origin}
                coordinate={origin.coordinate}
                isMapShown={isMapShown}
            />
        </Screen>
    );
}
