import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapToggle } from '../Map/MapToggle';
import { Screen, TopTabs } from '../ui';
import { ParkingTab } from './ParkingTab';
import { RoutesTab } from './RoutesTab';

const TAB_NAMES = ['routes', 'parking'] as const;

export function CyclingScreen(): ReactElement {
    const { t } = useTranslation('cycling');
    const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('routes');
    const [isMapShown, setIsMapShown] = useState(false);
    const Tab = tabName === 'routes' ? RoutesTab : ParkingTab;
    return (
        <Screen
            title={t('title')}
            isScrollable={false}
            headerActions={<MapToggle isMapShown={isMapShown} onChange={setIsMapShown} />}
        >
            <TopTabs
                options={TAB_NAMES.map((value) => ({ value, label: t(value) }))}
                value={tabName}
                onChange={setTabName}
            />
            <Tab isMapShown={isMapShown} onShowMap={() => setIsMapShown(true)} />
        </Screen>
    );
}
