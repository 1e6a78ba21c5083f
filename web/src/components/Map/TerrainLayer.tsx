import { convertToCoordinate, type Palette, type TerrainFeature } from '@waypost/common';
import { canvas, layerGroup, polygon, type PathOptions } from 'leaflet';
import { useEffect, useMemo, type ReactElement } from 'react';
import { Pane, useMap } from 'react-leaflet';

import { usePalette } from '../../theme/usePalette';
import { HONG_KONG_BOUNDS } from './hongKongBounds';
import { MapLabels, type MapLabel } from './MapLabels';
import classes from './style.module.css';
import { useMapView } from './useMapView';

const TERRAIN_PANE = 'terrain';
const MIN_PEAK_ZOOM = 12;

function getLayerStyle(layer: TerrainFeature['layer'], palette: Palette): PathOptions {
    if (layer === 'contour') {
        return { color: palette.contour, opacity: 0.3, weight: 0.6, fillOpacity: 0.09 };
    }
    const fillColor = layer === 'land' ? palette.land : palette.sea;
    return { stroke: false, fillColor, fillOpacity: 1 };
}

function listPeaks(features: TerrainFeature[]): MapLabel[] {
    return features
        .toSorted((first, second) => (second.elevationM ?? 0) - (first.elevationM ?? 0))
        .flatMap(({ id, name, geometry }) =>
            name && geometry.type === 'Point'
                ? [{ id, text: name, ...convertToCoordinate(geometry.coordinates) }]
                : [],
        );
}

/** Thousands of polygons go on one canvas, which is much faster than a component for each. */
function TerrainPolygons({ features }: { features: TerrainFeature[] }): null {
    const map = useMap();
    const palette = usePalette();

    useEffect(() => {
        const renderer = canvas({ pane: TERRAIN_PANE, padding: 0.5 });
        const polygons = features.flatMap(({ layer, geometry }) =>
            geometry.type === 'Polygon'
                ? polygon(
                      geometry.coordinates.map((ring) => ring.map(convertToCoordinate)),
                      { ...getLayerStyle(layer, palette), renderer, interactive: false },
                  )
                : [],
        );
        const group = layerGroup(polygons).addTo(map);
        return () => {
            group.remove();
            renderer.remove();
        };
    }, [features, map, palette]);

    return null;
}

export function TerrainLayer({ features }: { features: TerrainFeature[] }): ReactElement {
    const peaks = useMemo(() => listPeaks(features), [features]);
    const { bounds } = useMapView();
    return (
        <>
            <Pane name={TERRAIN_PANE} className={classes.terrainPane}>
                <TerrainPolygons features={features} />
            </Pane>
            <MapLabels labels={peaks} minZoom={MIN_PEAK_ZOOM} className={classes.peakLabel} />
            {!bounds.intersects(HONG_KONG_BOUNDS) && (
                <div className={classes.coverageNotice}>
                    The background map covers only Hong Kong
                </div>
            )}
        </>
    );
}
