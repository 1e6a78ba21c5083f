import type { Coordinate } from '@waypost/common';
import type { Map as LeafletMap, Point } from 'leaflet';
import type { ReactElement } from 'react';
import { CircleMarker, Tooltip, useMap } from 'react-leaflet';

import classes from './style.module.css';
import { useMapView } from './useMapView';

const LABEL_WIDTH_PX = 110;
const LABEL_HEIGHT_PX = 28;

export interface MapLabel extends Coordinate {
    id: string;
    text: string;
}

/** Of two labels that would overlap, the earlier one stays. */
function removeOverlaps(labels: MapLabel[], map: LeafletMap): MapLabel[] {
    const usedPoints: Point[] = [];
    return labels.filter((label) => {
        const point = map.project(label);
        const isOverlapping = usedPoints.some(
            ({ x, y }) =>
                Math.abs(x - point.x) < LABEL_WIDTH_PX && Math.abs(y - point.y) < LABEL_HEIGHT_PX,
        );
        if (!isOverlapping) {
            usedPoints.push(point);
        }
        return !isOverlapping;
    });
}

interface MapLabelsProps {
    /** The most important first. */
    labels: MapLabel[];
    minZoom: number;
    className?: string;
}

/** Names of the places in view, each starting at its position. */
export function MapLabels({ labels, minZoom, className }: MapLabelsProps): ReactElement | null {
    const map = useMap();
    const { bounds, zoom } = useMapView();
    if (zoom < minZoom) {
        return null;
    }
    const visibleLabels = removeOverlaps(
        labels.filter((label) => bounds.contains(label)),
        map,
    );
    return (
        <>
            {visibleLabels.map((label) => (
                <CircleMarker
                    key={label.id}
                    center={label}
                    radius={0}
                    stroke={false}
                    interactive={false}
                >
                    <Tooltip
                        permanent
                        direction="right"
                        opacity={1}
                        pane="shadowPane"
                        className={`${classes.label} ${className}`}
                    >
                        {label.text}
                    </Tooltip>
                </CircleMarker>
            ))}
        </>
    );
}
