import type { Coordinate, FacilityType } from '@waypost/common';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EMERGENCY_NUMBER } from '../../domain/links';
import { sortFacilitiesByDistance } from '../../domain/nearbyFacilities';
import { useCollection } from '../../providers/useCollection';
import {
    AppText,
    Banner,
    CardList,
    Chip,
    ChipRow,
    EmptyState,
    ResourceView,
    useLinks,
    type IconName,
} from '../ui';
import { FacilityCard } from './FacilityCard';
import { FacilityMap } from './FacilityMap';
import { OriginRow } from './OriginRow';
import type { SearchOrigin } from './useSearchOrigin';

const TYPE_ICONS: Record<FacilityType, IconName> = {
    ae: 'hospital-box',
    police: 'police-badge',
    gopc: 'stethoscope',
    firstAid: 'medical-bag',
    helpStation: 'lifebuoy',
};
const TYPES_BY_URGENCY = Object.keys(TYPE_ICONS) as FacilityType[];

interface FacilityResultsProps {
    origin: SearchOrigin;
    coordinate: Coordinate;
    isMapShown: boolean;
}

export function FacilityResults({
    origin,
    coordinate,
    isMapShown,
}: FacilityResultsProps): ReactElement {
    const { t } = useTranslation(['info', 'common']);
    const { callNumber } = useLinks();
    const facilities = useCollection('facilities');
    const [type, setType] = useState<FacilityType>('ae');
    const results = useMemo(
        () => sortFacilitiesByDistance(facilities.items, type, coordinate),
        [facilities.items, type, coordinate],
    );
    const emergencyAction = {
        label: t('common:call999'),
        onPress: () => callNumber(EMERGENCY_NUMBER),
    };
    const emergencyBanner = (
        <Banner
            icon="ambulance"
            tone="danger"
            title={t('nearby.emergency')}
            action={emergencyAction}
        />
    );
    // A new key returns the list to its top and refits the map.
    const searchKey = `${type} ${origin.districtId}`;

    function renderResults(): ReactElement {
        if (results.length === 0) {
            return (
                <ScrollView>
                    <EmptyState
                        icon={TYPE_ICONS[type]}
                        title={t(type === 'firstAid' ? 'nearby.noFirstAid' : 'nearby.noFacilities')}
                        message={t('nearby.noFacilitiesHint')}
                        action={emergencyAction}
                    />
                </ScrollView>
            );
        }
        if (isMapShown) {
            return (
                <FacilityMap
                    key={searchKey}
                    results={results}
                    origin={coordinate}
                    fix={origin.fix}
                    attribution={facilities.data?.attribution}
                />
            );
        }
        return (
            <CardList
                key={searchKey}
                data={results}
                keyExtractor={({ item }) => item.id}
                renderItem={({ item: result }) => <FacilityCard result={result} />}
                onRefresh={facilities.refresh}
                header={
                    <>
                        {emergencyBanner}
                        <AppText variant="secondary">{t(`nearby.about.${type}`)}</AppText>
                    </>
                }
            />
        );
    }

    return (
        <>
            <ChipRow>
                {TYPES_BY_URGENCY.map((chipType) => (
                    <Chip
                        key={chipType}
                        icon={TYPE_ICONS[chipType]}
                        label={t(`nearby.type.${chipType}`)}
                        isSelected={chipType === type}
                        onPress={() => setType(chipType)}
                    />
                ))}
            </ChipRow>
            <OriginRow origin={origin} />
            {facilities.data === null && emergencyBanner}
            <ResourceView resource={facilities}>{renderResults}</ResourceView>
        </>
    );
}
