import { useMemo, type ReactElement } from 'react';

import type { Line } from '../../domain/map/lines';
import { RouteMap } from '../Map/RouteMap';

interface ActivityRouteMapProps {
    lines: readonly Line[];
    onExpand?: () => void;
}

export function ActivityRouteMap({ lines, onExpand }: ActivityRouteMapProps): ReactElement {
    const fitTo = useMemo(() => lines.flat(), [lines]);
    return <RouteMap recordedSegments={lines} fitTo={fitTo} onExpand={onExpand} />;
}
