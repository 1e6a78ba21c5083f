import { useMemo } from 'react';

import { ClusterIndex } from '../../domain/map/clusters';
import type { MapPin } from '../../domain/map/mapPin';
import type { Size } from '../../domain/map/plane';
import type { MapMarker } from '../../gateways/map.gateway';
import { createPinMarker, MARKER_Z_INDEXES } from './mapContent';
import { ClusterImage } from './MarkerImages';
import type { MapCamera } from './useMapCamera';

export interface ClusteredPins {
    /** Keep the array between renders: a new one is indexed again. */
    pins: readonly MapPin[];
    describeCluster: (pins: MapPin[]) => Pick<MapPin, 'kind' | 'title' | 'label'>;
}

export interface PinOptions {
    pins?: readonly MapPin[];
    /** Pins that merge when they are close. Pressing a cluster zooms in until it splits. */
    clusteredPins?: ClusteredPins;
    selectedPinId?: string | null;
    onPinPress?: (pinId: string) => void;
}

export function usePinMarkers(
    { pins = [], clusteredPins, selectedPinId, onPinPress }: PinOptions,
    mapCamera: MapCamera,
    size: Size,
): MapMarker[] {
    const indexedPins = clusteredPins?.pins;
    const clusterIndex = useMemo(() => indexedPins && new ClusterIndex(indexedPins), [indexedPins]);
    const { camera } = mapCamera;
    const clusters = useMemo(
        () => clusterIndex?.listClusters({ ...camera, ...size }) ?? [],
        [clusterIndex, camera, size],
    );

    function pressPin(pinId: string): void {
        // The caller may cover more of the map in response, which must not move the pressed pin.
        mapCamera.releaseCamera();
        onPinPress?.(pinId);
    }

    // The selected pin shows even when it belongs to a cluster.
    const singlePins = [
        ...pins,
        ...clusters.flatMap(({ items }) =>
            items.filter(({ id }) => items.length === 1 || id === selectedPinId),
        ),
    ];
    const pinMarkers = singlePins.map((pin) =>
        createPinMarker(pin, pin.id === selectedPinId, onPinPress && (() => pressPin(pin.id))),
    );
    const clusterMarkers = clusters.flatMap(({ key, lat, lng, items, splitZoom }): MapMarker[] => {
        if (splitZoom === null || !clusteredPins) {
            return [];
        }
        const { kind, title, label } = clusteredPins.describeCluster(items);
        return [
            {
                key,
                lat,
                lng,
                title,
                image: <ClusterImage kind={kind} label={label} />,
                imageKey: `cluster-${kind}-${label}`,
                zIndex: MARKER_Z_INDEXES.pin,
                onPress: () => mapCamera.zoomTo({ lat, lng }, splitZoom),
            },
        ];
    });
    return [...clusterMarkers, ...pinMarkers];
}
