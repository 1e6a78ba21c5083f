import { convertToCoordinate, type Coordinate } from '@waypost/common';
import { LineUtil, type DivIcon, type Map as LeafletMap, type Point } from 'leaflet';
import type { ReactElement } from 'react';
import { Marker, useMapEvents } from 'react-leaflet';

import type { Lines, PointAddress } from '../../domain/editing/editLines';
import { usePalette } from '../../theme/usePalette';
import { CasedLine } from './CasedLine';
import { MARKER_ICONS } from './markerIcons';
import { useMapView } from './useMapView';

/** Closer handles would hide the line and each other; zooming in reveals the rest. */
const MIN_HANDLE_SPACING_PX = 22;
const LINE_HIT_DISTANCE_PX = 10;

interface Handle extends PointAddress {
    coordinate: Coordinate;
    icon: DivIcon;
}

/** The address for a new point on the segment under `target`, if there is one. */
function findInsertionAddress(pixelLines: Point[][], target: Point): PointAddress | null {
    let address: PointAddress | null = null;
    let minDistancePx = LINE_HIT_DISTANCE_PX;
    pixelLines.forEach((line, lineIndex) => {
        line.forEach((end, pointIndex) => {
            const start = line[pointIndex - 1];
            const distancePx = start
                ? LineUtil.pointToSegmentDistance(target, start, end)
                : Infinity;
            if (distancePx < minDistancePx) {
                minDistancePx = distancePx;
                address = { lineIndex, pointIndex };
            }
        });
    });
    return address;
}

function listHandles(
    lines: Coordinate[][],
    selection: PointAddress | null,
    map: LeafletMap,
): Handle[] {
    return lines.flatMap((line, lineIndex) => {
        let previousPoint: Point | undefined;
        return line.flatMap((coordinate, pointIndex) => {
            const isSelected =
                selection?.lineIndex === lineIndex && selection.pointIndex === pointIndex;
            const specialIcon =
                (isSelected && MARKER_ICONS.selectedVertex) ||
                (pointIndex === 0 && MARKER_ICONS.start) ||
                (pointIndex === line.length - 1 && MARKER_ICONS.finish);
            const point = map.project(coordinate);
            const isCrowded =
                (previousPoint?.distanceTo(point) ?? Infinity) < MIN_HANDLE_SPACING_PX;
            if (isCrowded && !specialIcon) {
                return [];
            }
            previousPoint = point;
            return { lineIndex, pointIndex, coordinate, icon: specialIcon || MARKER_ICONS.vertex };
        });
    });
}

interface EditableLinesProps {
    lines: Lines;
    isClosed: boolean;
    selection: PointAddress | null;
    onSelect: (address: PointAddress | null) => void;
    onMove: (address: PointAddress, coordinate: Coordinate) => void;
    onInsert: (address: PointAddress, coordinate: Coordinate) => void;
    /** When set, it receives every click on the map. */
    onDraw?: (coordinate: Coordinate) => void;
}

export function EditableLines(props: EditableLinesProps): ReactElement {
    const { lines, isClosed, selection, onSelect, onMove, onInsert, onDraw } = props;
    const palette = usePalette();
    const { bounds } = useMapView();
    const openLines = lines.map((line) => line.map(convertToCoordinate));
    const drawnLines = openLines.map((line) => (isClosed ? [...line, ...line.slice(0, 1)] : line));

    const map = useMapEvents({
        click: ({ latlng }) => {
            if (onDraw) {
                onDraw(latlng);
                return;
            }
            const pixelLines = drawnLines.map((line) => line.map((point) => map.project(point)));
            const address = findInsertionAddress(pixelLines, map.project(latlng));
            if (address) {
                onInsert(address, latlng);
            } else {
                onSelect(null);
            }
        },
    });
    const handles = listHandles(openLines, selection, map).filter(({ coordinate }) =>
        bounds.contains(coordinate),
    );

    return (
        <>
            <CasedLine lines={drawnLines} color={palette.trailLine} />
            {handles.map(({ coordinate, icon, ...address }) => (
                <Marker
                    key={`${address.lineIndex}-${address.pointIndex}`}
                    position={coordinate}
                    icon={icon}
                    title={`Point ${address.pointIndex + 1}`}
                    keyboard={false}
                    draggable
                    eventHandlers={{
                        click: () => onSelect(address),
                        dragend: (event) => onMove(address, event.target.getLatLng()),
                    }}
                />
            ))}
        </>
    );
}
