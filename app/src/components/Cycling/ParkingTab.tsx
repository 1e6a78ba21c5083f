import type { Coordinate } from '@waypost/common';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { orderParkingSites } from '../../domain/trails/parking';
import { useCollection } from '../../providers/useCollection';
import { useTheme } from '../../theme';
import { LocationPrompt } from '../Location/LocationPrompt';
import { RouteMap } from '../Map/RouteMap';
import { useMapPosition } from '../Map/useMapPosition';
import { useSelection } from '../Map/useSelection';
import { OriginRow } from '../NearbyHelp/OriginRow';
import { useSearchOrigin } from '../NearbyHelp/useSearchOrigin';
import { ResultsMap } from '../Trails/ResultsMap';
import { ResultsView } from '../Trails/ResultsView';
import { Chip, ChipRow, EmptyState } from '../ui';
import { DistrictSheet } from '../Weather/DistrictSheet';
import { CapacityNote } from './CapacityNote';
import type { CyclingTabProps } from './cyclingTab';
import { ParkingCard } from './ParkingCard';
import { useStyles } from './style';
import { useParkingPins } from './useParkingPins';

/** The map opens on this many of the nearest sites. */
const FITTED_SITE_COUNT = 6;

/** To about 100 m, so that each fix does not refit the map and redraw its terrain. */
function roundCoordinate({ lat, lng }: Coordinate): Coordinate {
    return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

export function ParkingTab({ isMapShown, onShowMap }: CyclingTabProps): ReactElement {
    const { t } = useTranslation(['cycling', 'common']);
    const styles = useStyles();
    const { isLargeText } = useTheme();
    const parking = useCollection('parking');
    const routes = useCollection('cycle-routes').items;
    const origin = useSearchOrigin();
    const { coordinate, districtId, fix, chooseDistrict } = origin;
    const [isDistrictSheetOpen, setIsDistrictSheetOpen] = useState(false);
    const sites = useMemo(
        () => orderParkingSites(parking.items, coordinate),
        [parking.items, coordinate],
    );
    const paths = useMemo(() => routes.map(({ path }) => path), [routes]);
    const clusteredPins = useParkingPins(parking.items);
    const [selectedSite, selectionProps] = useSelection(sites);

    const position = useMapPosition();
    const mapProps = {
        otherRoutes: paths,
        clusteredPins,
        fitTo: coordinate
            ? [roundCoordinate(coordinate), ...sites.slice(0, FITTED_SITE_COUNT)]
            : sites,
        fitKey: districtId ?? 'position',
    };

    const map = (
        <>
            {/* With large text, the note and a card together would leave little of the map. */}
            {!(isLargeText && selectedSite) && <CapacityNote />}
            <ResultsMap
                {...mapProps}
                {...selectionProps}
                attribution={parking.data?.attribution}
                card={selectedSite && <ParkingCard site={selectedSite} position={fix} />}
            />
        </>
    );
    const header = (
        <>
            <View style={styles.mapPreview}>
                <RouteMap {...mapProps} position={position} onExpand={onShowMap} />
            </View>
            {!districtId && <LocationPrompt message={t('locationReason')} />}
            <CapacityNote />
        </>
    );
    return (
        <>
            {coordinate ? (
                <OriginRow origin={origin} />
            ) : (
                <ChipRow>
                    <Chip
                        icon="map-marker"
                        label={t('allDistricts')}
                        trailingIcon="chevron-down"
                        onPress={() => setIsDistrictSheetOpen(true)}
                    />
                </ChipRow>
            )}
            <ResultsView
                collection={parking}
                items={sites}
                renderItem={(site) => (
                    <ParkingCard site={site} districtId={districtId} position={fix} />
                )}
                header={header}
                emptyState={
                    <EmptyState
                        icon="parking"
                        title={t('noParkingTitle')}
                        message={t('noParkingMessage')}
                        action={{ label: t('common:retry'), onPress: () => void parking.refresh() }}
                    />
                }
                map={isMapShown && map}
                scrollResetKey={districtId}
            />
            <DistrictSheet
                isOpen={isDistrictSheetOpen}
                onClose={() => setIsDistrictSheetOpen(false)}
                value={districtId}
                onChange={chooseDistrict}
            />
        </>
    );
}
