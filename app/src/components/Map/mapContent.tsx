import type { Coordinate, Path } from '@waypost/common';
import type { TFunction } from 'i18next';

import { convertPathToLines, splitIntoChunks, type Line } from '../../domain/map/lines';
import type { MapPin } from '../../domain/map/mapPin';
import type { MapMarker, MapStroke } from '../../gateways/map.gateway';
import type { Colors } from '../../theme';
import { DotImage, PinImage } from './MarkerImages';

export interface MapContent {
    /** The planned route. */
    route?: Path | null;
    /** Drawn thinner, beneath `route`, and without end dots. */
    otherRoutes?: readonly Path[];
    /** Keep the point objects between renders, so that only the newest part is redrawn. */
    recordedSegments?: readonly Line[];
    pins?: readonly MapPin[];
}

export interface SymbolSizes {
    lineWidth: number;
    casingWidth: number;
    dotSize: number;
}

export const REGULAR_SIZES: SymbolSizes = { lineWidth: 4, casingWidth: 7, dotSize: 16 };
export const THUMBNAIL_SIZES: SymbolSizes = { lineWidth: 2.5, casingWidth: 4.5, dotSize: 10 };

export const MARKER_Z_INDEXES = { finish: 1, start: 2, pin: 3, selectedPin: 4, position: 5 };

function listPlannedLines({ route }: MapContent): Line[] {
    return route ? convertPathToLines(route) : [];
}

/** What a map shows in full by default: its route and recording, or else all that it has. */
export function listMainCoordinates(content: MapContent): Coordinate[] {
    const { otherRoutes = [], recordedSegments = [], pins = [] } = content;
    const coordinates = [...listPlannedLines(content), ...recordedSegments].flat();
    return coordinates.length > 0
        ? coordinates
        : [...otherRoutes.flatMap(convertPathToLines).flat(), ...pins];
}

export function createStrokes(
    content: MapContent,
    colors: Colors,
    sizes: SymbolSizes,
): MapStroke[] {
    const { otherRoutes = [], recordedSegments = [] } = content;

    /** Every casing is drawn before the first line, so that none cuts a line where two meet. */
    function createCasedStrokes(
        name: string,
        lines: Line[],
        color: string,
        { lineWidth, casingWidth }: SymbolSizes,
    ): MapStroke[] {
        const passes = [
            { color: colors.lineCasing, width: casingWidth, lineCap: 'butt' },
            { color, width: lineWidth, lineCap: 'round' },
        ] as const;
        return passes.flatMap((pass, passIndex) =>
            lines.map((coordinates, lineIndex) => ({
                key: `${name}-${passIndex}-${lineIndex}`,
                coordinates,
                ...pass,
            })),
        );
    }

    const otherLines = otherRoutes.flatMap(convertPathToLines);
    const otherColor = content.route ? colors.inputBorder : colors.trailLine;
    const recordedChunks = recordedSegments.flatMap(splitIntoChunks);
    return [
        ...createCasedStrokes('other', otherLines, otherColor, THUMBNAIL_SIZES),
        ...createCasedStrokes('planned', listPlannedLines(content), colors.trailLine, sizes),
        ...createCasedStrokes('recorded', recordedChunks, colors.recordedLine, sizes),
    ];
}

export function createDotMarker(
    kind: 'start' | 'finish' | 'position',
    { lat, lng }: Coordinate,
    size: number,
    t: TFunction<'map'>,
): MapMarker {
    return {
        key: kind,
        lat,
        lng,
        title: t(kind),
        image: <DotImage kind={kind} size={size} />,
        imageKey: kind,
        zIndex: MARKER_Z_INDEXES[kind],
    };
}

/** Marks the ends of the route, or else of the recording, which has no finish while it is live. */
export function createEndMarkers(
    content: MapContent,
    { dotSize }: SymbolSizes,
    t: TFunction<'map'>,
    isLive = false,
): MapMarker[] {
    const { route, recordedSegments = [] } = content;
    const lines = route
        ? listPlannedLines(content)
        : recordedSegments.filter((segment) => segment.length > 0);
    const start = lines[0]?.[0];
    const finish = route || !isLive ? lines.at(-1)?.at(-1) : undefined;
    return [
        ...(finish ? [createDotMarker('finish', finish, dotSize, t)] : []),
        ...(start ? [createDotMarker('start', start, dotSize, t)] : []),
    ];
}

export function createPinMarker(pin: MapPin, isSelected = false, onPress?: () => void): MapMarker {
    const { id, lat, lng, title, kind, label } = pin;
    return {
        key: `pin-${id}`,
        lat,
        lng,
        title,
        image: <PinImage kind={kind} label={label} isSelected={isSelected} />,
        imageKey: `pin-${kind}-${label}-${isSelected}`,
        zIndex: isSelected ? MARKER_Z_INDEXES.selectedPin : MARKER_Z_INDEXES.pin,
        isSelected,
        onPress,
    };
}
