import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { orderParkingSites } from '../../domain/trails/parking';
import { useCollection } from '../../providers/useCollection';
import { LocationPrompt } from '../Location/LocationPrompt';
import { RouteMap } from '../Map/RouteMap';
import { useSelection } from '../Map/useSelection';
import { useSearchOrigin } from '../NearbyHelp/useSearchOrigin';
import { ResultsMap } from '../Trails/ResultsMap';
import { CardList, Chip, ChipRow, EmptyState, ResourceView } from '../ui';
import { DistrictSheet } from '../Weather/DistrictSheet';
import { useDistrictName } from '../Weather/useDistrictName';
import { CapacityNote } from './CapacityNote';
import type { CyclingTabProps } from './cyclingTab';
import { ParkingCard } from './ParkingCard';
import { useStyles } from './style';
import { useParkingPins } from './useParkingPins';

/** The map opens on this many of the nearest sites. */
const FITTED_SITE_COUNT = 6;

export function ParkingTab({ isMapShown, onShowMap }: CyclingTabProps): ReactElement {
    const { t } = useTranslation(['cycling', 'common']);
    const styles = useStyles();
    const getDistrictName = useDistrictName();
    const parking = useCollection('parking');
    const routes = useCollection('cycle-routes').items;
    const { coordinate, districtId, fix, chooseDistrict } = useSearchOrigin();
    const [isDistrictSheetOpen, setIsDistrictSheetOpen] = useState(false);
    const sites = useMemo(
        () => orderParkingSites(parking.items, coordinate),
        [parking.items, coordinate],
    );
    const paths = useMemo(() => routes.map(({ path }) => path), [routes]);
    const clusteredPins = useParkingPins(parking.items);
    const [selectedSite, selectionProps] = useSelection(sites);

    const mapProps = {
        otherRoutes: paths,
        clusteredPins,
        position: fix,
        fitTo: coordinate ? [coordinate, ...sites.slice(0, FITTED_SITE_COUNT)] : sites,
        fitKey: districtId ?? 'position',
    };

    function describeOrigin(): string {
        if (districtId) {
            return t('nearDistrict', { district: getDistrictName(districtId) });
        }
        return t(coordinate ? 'nearYou' : 'allDistricts');
    }

    function renderSites(attribution: string | undefined): ReactElement {
        if (sites.length === 0) {
            return (
                <EmptyState
                    icon="parking"
                    title={t('noParkingTitle')}
                    message={t('noParkingMessage')}
                    action={{ label: t('common:retry'), onPress: () => void parking.refresh() }}
                />
            );
        }
        if (isMapShown) {
            return (
                <>
                    <CapacityNote />
                    <ResultsMap
                        {...mapProps}
                        {...selectionProps}
                        attribution={attribution}
                        card={selectedSite && <ParkingCard site={selectedSite} position={fix} />}
                    />
                </>
            );
        }
        return (
            <CardList
                data={sites}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => (
                    <ParkingCard site={item} districtId={districtId} position={fix} />
                )}
                onRefresh={parking.refresh}
                header={
                    <>
                        <View style={styles.mapPreview}>
                            <RouteMap {...mapProps} onExpand={onShowMap} />
                        </View>
                        {!districtId && <LocationPrompt message={t('locationReason')} />}
                        <CapacityNote />
                    </>
                }
            />
        );
    }

    return (
        <>
            <ChipRow>
                <Chip
                    icon={districtId || !coordinate ? 'map-marker' : 'crosshairs-gps'}
                    label={describeOrigin()}
                    trailingIcon="chevron-down"
                    onPress={() => setIsDistrictSheetOpen(true)}
                />
            </ChipRow>
            <ResourceView resource={parking}>
                {({ attribution }) => renderSites(attribution)}
            </ResourceView>
            <DistrictSheet
                isOpen={isDistrictSheetOpen}
                onClose={() => setIsDistrictSheetOpen(false)}
                value={districtId}
                onChange={chooseDistrict}
            />
        </>
    );
}
