import type { Coordinate } from '@waypost/common';
import type { LatLng } from 'leaflet';
import { useEffect, type ReactElement } from 'react';
import { Marker, useMapEvents } from 'react-leaflet';

import { roundDegrees } from '../../domain/editing/editLines';
import { MARKER_ICONS } from './markerIcons';
import { OfficeMap } from './OfficeMap';

interface PointPickerProps {
    value: Coordinate | null;
    onChange: (coordinate: Coordinate) => void;
}

function PickedPoint({ value, onChange }: PointPickerProps): ReactElement | null {
    function pickPoint(latLng: LatLng): void {
        const { lat, lng } = latLng.wrap();
        onChange({ lat: roundDegrees(lat), lng: roundDegrees(lng) });
    }

    const map = useMapEvents({ click: (event) => pickPoint(event.latlng) });
    const { lat, lng } = value ?? {};

    // Typed degrees can be outside the view.
    useEffect(() => {
        if (lat !== undefined && lng !== undefined && !map.getBounds().contains([lat, lng])) {
            map.panTo([lat, lng]);
        }
    }, [map, lat, lng]);

    return (
        value && (
            <Marker
                position={value}
                icon={MARKER_ICONS.position}
                title="Chosen location"
                draggable
                eventHandlers={{ dragend: (event) => pickPoint(event.target.getLatLng()) }}
            />
        )
    );
}

export function PointPicker({ value, onChange }: PointPickerProps): ReactElement {
    return (
        <OfficeMap label="Map for choosing the location" fitTo={value ? [value] : []} isPicking>
            <PickedPoint value={value} onChange={onChange} />
        </OfficeMap>
    );
}
