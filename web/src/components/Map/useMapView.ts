import type { LatLngBounds, Map as LeafletMap } from 'leaflet';
import { useMemo, useState } from 'react';
import { useMap, useMapEvents } from 'react-leaflet';

interface MapView {
    bounds: LatLngBounds;
    zoom: number;
}

function getView(map: LeafletMap): MapView {
    return { bounds: map.getBounds(), zoom: map.getZoom() };
}

/** The visible area, updated when a pan or a zoom ends. */
export function useMapView(): MapView {
    const map = useMap();
    const [view, setView] = useState(() => getView(map));
    useMapEvents(useMemo(() => ({ moveend: () => setView(getView(map)) }), [map]));
    return view;
}
