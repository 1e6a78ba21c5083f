import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, type Coordinate } from '@waypost/common';

import { calculateBoundingBox, type Box, type Point, type Size } from './plane';

export interface Camera {
    /** In world units: Web Mercator, from (0, 0) in the north-west to (1, 1) in the south-east. */
    center: Point;
    /** As in tile URLs: the world is 256 × 2^zoom points wide. */
    zoom: number;
}

export type Viewport = Camera & Size;

/** Distances from the edges of a view, in points. */
export type Padding = Box;

export const WORLD_WIDTH_AT_ZOOM_0 = 256;
const MIN_ZOOM = 3;
export const MAX_ZOOM = 18;
/** A single point or a short walk is shown with its surroundings. */
export const MAX_FIT_ZOOM = 16;
const MAX_LATITUDE = 85.051129;

const HONG_KONG_CORNERS: Coordinate[] = [
    { lat: 22.56, lng: 113.84 },
    { lat: 22.18, lng: 114.41 },
];

export function projectToWorld({ lat, lng }: Coordinate): Point {
    const clampedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
    return {
        x: lng / 360 + 0.5,
        y: 0.5 - Math.atanh(Math.sin(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
    };
}

export function unprojectFromWorld({ x, y }: Point): Coordinate {
    return {
        lat: Math.asin(Math.tanh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
        lng: (x - 0.5) * 360,
    };
}

/** The number of screen points in one world unit. */
export function calculateScale(zoom: number): number {
    'worklet';
    return WORLD_WIDTH_AT_ZOOM_0 * 2 ** zoom;
}

export function clampZoom(zoom: number): number {
    'worklet';
    return Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));
}

/** Moves the map's content by `offset` screen points. */
export function panCamera({ center, zoom }: Camera, offset: Point): Camera {
    'worklet';
    const scale = calculateScale(zoom);
    return {
        center: {
            x: Math.max(0, Math.min(1, center.x - offset.x / scale)),
            y: Math.max(0, Math.min(1, center.y - offset.y / scale)),
        },
        zoom,
    };
}

/** Zooms around `focus`, an offset from the centre of the view that keeps its location. */
export function zoomCamera(camera: Camera, zoomDelta: number, focus: Point): Camera {
    'worklet';
    const { center } = panCamera(camera, { x: -focus.x, y: -focus.y });
    return panCamera({ center, zoom: clampZoom(camera.zoom + zoomDelta) }, focus);
}

export function calculateWorldBox({ center, zoom, width, height }: Viewport): Box {
    const scale = calculateScale(zoom);
    return {
        left: center.x - width / 2 / scale,
        top: center.y - height / 2 / scale,
        right: center.x + width / 2 / scale,
        bottom: center.y + height / 2 / scale,
    };
}

export function convertWorldToScreen({ x, y }: Point, viewport: Viewport): Point {
    const scale = calculateScale(viewport.zoom);
    return {
        x: (x - viewport.center.x) * scale + viewport.width / 2,
        y: (y - viewport.center.y) * scale + viewport.height / 2,
    };
}

export function projectToScreen(coordinate: Coordinate, viewport: Viewport): Point {
    return convertWorldToScreen(projectToWorld(coordinate), viewport);
}

export function calculateMetresPerPoint(lat: number, zoom: number): number {
    const parallelLengthM = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE);
    return parallelLengthM / calculateScale(zoom);
}

/** The world box around `coordinates`, or around Hong Kong for an empty list. */
export function calculateExtent(coordinates: readonly Coordinate[]): Box {
    // Mercator preserves order on each axis, so only two corners need projecting.
    const degrees = calculateBoundingBox(
        (coordinates.length > 0 ? coordinates : HONG_KONG_CORNERS).map(({ lat, lng }) => ({
            x: lng,
            y: lat,
        })),
    );
    const northWest = projectToWorld({ lat: degrees.bottom, lng: degrees.left });
    const southEast = projectToWorld({ lat: degrees.top, lng: degrees.right });
    return { left: northWest.x, top: northWest.y, right: southEast.x, bottom: southEast.y };
}

/** The offset from the centre of a view to the centre of the area inside `padding`. */
export function calculatePaddingOffset({ left, top, right, bottom }: Padding): Point {
    return { x: (left - right) / 2, y: (top - bottom) / 2 };
}

/** The camera that shows `center` in the middle of the area inside `padding`. */
export function centerCamera(center: Point, zoom: number, padding: Padding): Camera {
    return panCamera({ center, zoom }, calculatePaddingOffset(padding));
}

/** The closest camera that shows the world box `extent` inside `padding`. */
export function fitCamera(extent: Box, size: Size, padding: Padding): Camera {
    const { left, top, right, bottom } = extent;
    const scale = Math.min(
        Math.max(1, size.width - padding.left - padding.right) / (right - left),
        Math.max(1, size.height - padding.top - padding.bottom) / (bottom - top),
    );
    const zoom = Math.min(MAX_FIT_ZOOM, clampZoom(Math.log2(scale / WORLD_WIDTH_AT_ZOOM_0)));
    return centerCamera({ x: (left + right) / 2, y: (top + bottom) / 2 }, zoom, padding);
}

/** Fits `extent` beside or above a covered bottom-right `corner`, whichever shows it larger. */
export function fitCameraAroundCorner(
    extent: Box,
    size: Size,
    padding: Padding,
    corner: Size,
): Camera {
    const leftCamera = fitCamera(extent, size, { ...padding, right: padding.right + corner.width });
    const topCamera = fitCamera(extent, size, {
        ...padding,
        bottom: padding.bottom + corner.height,
    });
    return topCamera.zoom >= leftCamera.zoom ? topCamera : leftCamera;
}
