import type { Coordinate } from '@waypost/common';
import type { ReactElement } from 'react';
import { Polyline } from 'react-leaflet';

import { usePalette } from '../../theme/usePalette';

interface CasedLineProps {
    lines: Coordinate[][];
    color: string;
    weight?: number;
}

export function CasedLine({ lines, color, weight = 4 }: CasedLineProps): ReactElement {
    const palette = usePalette();
    const casing = { color: palette.lineCasing, weight: weight + 3 };
    return (
        <>
            <Polyline positions={lines} pathOptions={casing} interactive={false} />
            <Polyline positions={lines} pathOptions={{ color, weight }} interactive={false} />
        </>
    );
}
