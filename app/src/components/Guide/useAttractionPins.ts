import type { Attraction, Coordinate } from '@waypost/common';
import { useMemo } from 'react';

import {
    createAttractionPins,
    listSurroundings,
    type AttractionPin,
} from '../../domain/guide/attractionPins';

interface PinProps {
    pins: AttractionPin[];
    fitTo: Coordinate[];
}

/** Returns the map's props for `attractions`, or for the one with `attractionId`. */
export function useAttractionPins(attractions: Attraction[], attractionId?: string): PinProps {
    return useMemo(() => {
        const pins = createAttractionPins(
            attractions.filter(({ id }) => !attractionId || id === attractionId),
        );
        return { pins, fitTo: listSurroundings(pins) };
    }, [attractions, attractionId]);
}
