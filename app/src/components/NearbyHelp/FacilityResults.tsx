import type { Coordinate, FacilityType } from '@waypost/common';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { sortFacilitiesByDistance } from '../../domain/nearbyFacilities';
import { useCollection } from '../../providers/useCollection';
import { EmergencyCallButton } from '../Helplines/EmergencyCallButton';
import {
    AppText,
    CardList,
    Chip,
    ChipRow,
    EmptyState,
    ResourceView,
    SampleDataNotice,
    useLayoutStyles,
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
    const { t } = useTranslation('info');
    const layout = useLayoutStyles();
    const facilities = useCollection('facilities');
    const [type, setType] = useState<FacilityType>('ae');
    const results = useMemo(
        () => sortFacilitiesByDistance(facilities.items, type, coordinate),
        [facilities.items, type, coordinate],
    );
    // A new key returns the list to its top and refits the map.
    const searchKey = `${type} ${origin.districtId}`;

    function renderResults(): ReactElement {
        if (results.length === 0) {
            return (
                <ScrollView contentContainerStyle={layout.column}>
                    <EmergencyCallButton />
                    <ResourceView resource={facilities}>
                        {() => (
                            <EmptyState
                                icon={TYPE_ICONS[type]}
                                title={t(
                                    type === 'firstAid'
                                        ? 'nearby.noFirstAid'
                                        : 'nearby.noFacilities',
                                )}
                                message={t('nearby.noFacilitiesHint')}
                            />
                        )}
                    </ResourceView>
                </ScrollView>
            );
        }
        if (isMapShown) {
            return (
                <>
                    {facilities.data?.isSample && <SampleDataNotice />}
                    <FacilityMap
                        key={searchKey}
                        results={results}
                        origin={coordinate}
                        fix={origin.fix}
                        attribution={facilities.data?.attribution}
                    />
                </>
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
                        <EmergencyCallButton />
                        <ResourceView resource={facilities}>
                            {() => (
                                <AppText variant="secondary">{t(`nearby.about.${type}`)}</AppText>
                            )}
                        </ResourceView>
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
            {renderResults()}
        </>
    );
}
