import 'leaflet/dist/leaflet.css';

import { mdiFitToScreenOutline, mdiMinus, mdiPlus } from '@mdi/js';
import type { Coordinate } from '@waypost/common';
import { latLngBounds, type LatLngBounds, type Map as LeafletMap } from 'leaflet';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { MapContainer, ScaleControl, TileLayer, useMapEvents } from 'react-leaflet';

import { HONG_KONG_BOUNDS } from './hongKongBounds';
import { MapButton } from './MapButton';
import classes from './style.module.css';
import { TerrainLayer } from './TerrainLayer';
import { useBaseMap } from './useBaseMap';

const MAX_ZOOM = 19;
const FIT_OPTIONS = { padding: [64, 64] as [number, number], maxZoom: 15 };

function calculateBounds(coordinates: Coordinate[]): LatLngBounds {
    return coordinates.length > 0 ? latLngBounds(coordinates) : HONG_KONG_BOUNDS;
}

/** The wheel scrolls the page unless the user has pressed the map since entering it. */
function WheelZoomAfterClick(): null {
    const map = useMapEvents({
        mousedown: () => map.scrollWheelZoom.enable(),
        mouseout: () => map.scrollWheelZoom.disable(),
    });
    return null;
}

interface OfficeMapProps {
    label: string;
    /** Fitted when the map opens and when the user asks. A change never moves the view. */
    fitTo: Coordinate[];
    /** Shows a crosshair, for a map on which a click places a point. */
    isPicking?: boolean;
    /** More `MapButton`s. */
    renderButtons?: (map: LeafletMap) => ReactNode;
    children: ReactNode;
}

export function OfficeMap({
    label,
    fitTo,
    isPicking = false,
    renderButtons,
    children,
}: OfficeMapProps): ReactElement {
    const [map, setMap] = useState<LeafletMap | null>(null);
    const [initialBounds] = useState(() => calculateBounds(fitTo));
    const { tiles, terrain, caption, onTileError } = useBaseMap();

    // Leaflet follows only the window's size, and the layout can resize the map by itself.
    useEffect(() => {
        if (!map) {
            return;
        }
        const observer = new ResizeObserver(() => map.invalidateSize());
        observer.observe(map.getContainer());
        return () => observer.disconnect();
    }, [map]);

    return (
        <div className={classes.frame} role="group" aria-label={label} data-picking={isPicking}>
            <MapContainer
                ref={setMap}
                className={classes.map}
                bounds={initialBounds}
                boundsOptions={FIT_OPTIONS}
                minZoom={2}
                maxZoom={MAX_ZOOM}
                zoomSnap={0.5}
                zoomControl={false}
                scrollWheelZoom={false}
                doubleClickZoom={!isPicking}
                // Leaflet inserts an attribution as HTML, and editors write these.
                attributionControl={false}
            >
                {terrain && <TerrainLayer features={terrain} />}
                {tiles && (
                    <TileLayer
                        url={tiles.url}
                        maxZoom={MAX_ZOOM}
                        eventHandlers={{ tileerror: onTileError }}
                    />
                )}
                <ScaleControl position="topleft" imperial={false} />
                <WheelZoomAfterClick />
                {children}
            </MapContainer>
            {map && (
                <div className={classes.buttons}>
                    <MapButton label="Zoom in" icon={mdiPlus} onClick={() => map.zoomIn()} />
                    <MapButton label="Zoom out" icon={mdiMinus} onClick={() => map.zoomOut()} />
                    <MapButton
                        label="Show everything"
                        icon={mdiFitToScreenOutline}
                        onClick={() => map.fitBounds(calculateBounds(fitTo), FIT_OPTIONS)}
                    />
                    {renderButtons?.(map)}
                </div>
            )}
            {caption && <div className={classes.caption}>{caption}</div>}
        </div>
    );
}
