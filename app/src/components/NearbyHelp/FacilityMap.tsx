import type { Coordinate, Facility, NearestResult } from '@waypost/common';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { Fix } from '../../domain/fix';
import { RouteMap } from '../Map/RouteMap';
import { useBottomInset } from '../ui';
import { FacilityCard } from './FacilityCard';
import { useStyles } from './style';

const FITTED_FACILITY_COUNT = 3;

interface FacilityMapProps {
    /** The nearest first. */
    results: NearestResult<Facility>[];
    origin: Coordinate;
    fix: Fix | null;
    attribution?: string;
}

/** Fits the nearest facilities once, on mount, so that a new fix does not undo the user's panning. */
export function FacilityMap({ results, origin, fix, attribution }: FacilityMapProps): ReactElement {
    const styles = useStyles();
    const [selectedId, setSelectedId] = useState<string>();
    const [fitTo] = useState(() => [
        origin,
        ...results.slice(0, FITTED_FACILITY_COUNT).map(({ item }) => item),
    ]);
    const pins = useMemo(
        () =>
            results.map(({ item: { id, lat, lng, type, name } }) => ({
                id,
                lat,
                lng,
                kind: type,
                title: name,
            })),
        [results],
    );
    const selectedResult = results.find(({ item }) => item.id === selectedId) ?? results[0];

    return (
        <View style={[styles.mapPage, { paddingBottom: useBottomInset() }]}>
            <View style={styles.map}>
                <RouteMap
                    pins={pins}
                    selectedPinId={selectedResult?.item.id}
                    onPinPress={setSelectedId}
                    position={fix}
                    fitTo={fitTo}
                    attribution={attribution}
                />
            </View>
            {selectedResult && (
                <ScrollView style={styles.selectedFacility}>
                    <FacilityCard result={selectedResult} />
                </ScrollView>
            )}
        </View>
    );
}
