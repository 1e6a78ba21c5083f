import { convertToCoordinate, type Position, type TerrainFeature } from '@waypost/common';

import { memoizeByReference } from '../memoizeByReference';
import {
    calculateBoundingBox,
    doBoxesOverlap,
    dropHiddenPoints,
    thinPoints,
    type Box,
    type Point,
} from './plane';
import { calculateClipBox, createPathFormatter } from './svgPath';
import { calculateScale, calculateWorldBox, projectToWorld, type Viewport } from './viewport';

type AreaKind = Exclude<TerrainFeature['layer'], 'peak'>;

interface Ring {
    box: Box;
    /** One simplification for each entry of `DETAIL_ZOOMS`. */
    pointsByDetail: Point[][];
}

/** Consecutive polygons with one kind and elevation. They never overlap, so they share a path. */
interface Area {
    kind: AreaKind;
    elevationM: number | null;
    rings: Ring[];
}

export interface Peak {
    name: string;
    point: Point;
}

/** Terrain in world units. */
export interface Terrain {
    box: Box;
    /** The y of the northernmost land, where the data cuts the mainland off. */
    landTop: number;
    areas: Area[];
    /** The highest first. */
    peaks: Peak[];
}

export interface TerrainPath {
    key: number;
    kind: AreaKind;
    pathData: string;
}

/** The zoom levels that each ring is simplified for, the most detailed first. */
const DETAIL_ZOOMS = [Infinity, 12, 11, 10, 9, 8];
const RING_SPACING_PT = 2.5;

function projectPosition(position: Position): Point {
    return projectToWorld(convertToCoordinate(position));
}

function createRing(positions: Position[]): Ring {
    const allPoints = positions.map(projectPosition);
    let points = allPoints;
    const pointsByDetail = DETAIL_ZOOMS.map((zoom) => {
        points = thinPoints(points, RING_SPACING_PT / calculateScale(zoom));
        return points;
    });
    return { box: calculateBoundingBox(allPoints), pointsByDetail };
}

function createAreas(features: readonly TerrainFeature[]): Area[] {
    const areas: Area[] = [];
    for (const { layer, elevationM, geometry } of features) {
        if (layer === 'peak' || geometry.type !== 'Polygon') {
            continue;
        }
        const rings = geometry.coordinates.map(createRing);
        const lastArea = areas.at(-1);
        if (lastArea?.kind === layer && lastArea.elevationM === elevationM) {
            lastArea.rings.push(...rings);
        } else {
            areas.push({ kind: layer, elevationM, rings });
        }
    }
    return areas;
}

function calculateAreasBox(areas: readonly Area[]): Box {
    const corners = areas
        .flatMap(({ rings }) => rings.filter(({ box }) => box.left <= box.right))
        .flatMap(({ box }) => [
            { x: box.left, y: box.top },
            { x: box.right, y: box.bottom },
        ]);
    return calculateBoundingBox(corners);
}

function createPeaks(features: readonly TerrainFeature[]): Peak[] {
    return features
        .filter(({ layer }) => layer === 'peak')
        .sort((first, second) => (second.elevationM ?? 0) - (first.elevationM ?? 0))
        .flatMap(({ name, geometry }) =>
            name && geometry.type === 'Point'
                ? [{ name, point: projectPosition(geometry.coordinates) }]
                : [],
        );
}

/** Projects and simplifies `features` on the first call with that array. */
export const prepareTerrain = memoizeByReference((features: readonly TerrainFeature[]): Terrain => {
    const areas = createAreas(features);
    return {
        box: calculateAreasBox(areas),
        landTop: calculateAreasBox(areas.filter(({ kind }) => kind === 'land')).top,
        areas,
        peaks: createPeaks(features),
    };
});

/** False where the terrain has no data, which must not be drawn as sea. */
export function doesTerrainCover(terrain: Terrain, viewport: Viewport): boolean {
    return doBoxesOverlap(terrain.box, calculateClipBox(viewport));
}

/** How far down `viewport` the mainland beyond the data reaches, in points. Negative when above it. */
export function calculateMainlandEdgeY({ landTop }: Terrain, viewport: Viewport): number {
    return Number.isFinite(landTop)
        ? (landTop - calculateWorldBox(viewport).top) * calculateScale(viewport.zoom)
        : -Infinity;
}

/** The visible areas in drawing order, to be filled with the even-odd rule. */
export function createTerrainPaths(terrain: Terrain, viewport: Viewport): TerrainPath[] {
    const clipBox = calculateClipBox(viewport);
    const formatPath = createPathFormatter(viewport);
    const detailIndex = DETAIL_ZOOMS.filter((zoom) => zoom >= Math.round(viewport.zoom)).length - 1;

    function createRingPath({ pointsByDetail }: Ring): string {
        const points = dropHiddenPoints(pointsByDetail[detailIndex] ?? [], clipBox);
        // A closed ring repeats its first point, so a triangle has four.
        return points.length < 4 ? '' : formatPath(points);
    }

    return terrain.areas
        .map(({ kind, rings }, areaIndex) => ({
            key: areaIndex,
            kind,
            pathData: rings
                .filter(({ box }) => doBoxesOverlap(box, clipBox))
                .map(createRingPath)
                .join(''),
        }))
        .filter(({ pathData }) => pathData !== '');
}
