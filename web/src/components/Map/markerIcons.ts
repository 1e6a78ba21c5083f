import { divIcon, type DivIcon } from 'leaflet';

import classes from './style.module.css';

function createIcon(className: string | undefined, sizePx: number): DivIcon {
    return divIcon({ className: `${classes.marker} ${className}`, iconSize: [sizePx, sizePx] });
}

export const MARKER_ICONS = {
    position: createIcon(classes.positionMarker, 26),
    start: createIcon(classes.startMarker, 18),
    finish: createIcon(classes.positionMarker, 18),
    vertex: createIcon(classes.vertexMarker, 14),
    selectedVertex: createIcon(classes.selectedVertexMarker, 22),
};
