import type { Coordinate } from '@waypost/common';
import type { ComponentType, ReactElement, Ref } from 'react';

import type { Line } from '../domain/map/lines';
import type { Size } from '../domain/map/plane';
import type { Camera } from '../domain/map/viewport';

export interface MapStroke {
    key: string;
    coordinates: Line;
    color: string;
    width: number;
    lineCap: 'butt' | 'round';
}

export interface MapMarker extends Coordinate {
    key: string;
    /** Read by screen readers. */
    title: string;
    /** Centred on the coordinate. */
    image: ReactElement;
    /** Equal for markers whose `image` looks the same. */
    imageKey: string;
    zIndex: number;
    isSelected?: boolean;
    onPress?: () => void;
}

export interface MapCircle extends Coordinate {
    radiusM: number;
    color: string;
}

export interface MapViewHandle {
    moveCamera(camera: Camera): void;
}

export interface MapViewProps {
    ref?: Ref<MapViewHandle>;
    size: Size;
    initialCamera: Camera;
    /** In drawing order. */
    strokes: readonly MapStroke[];
    markers: readonly MapMarker[];
    circle: MapCircle | null;
    /** The user drags or zooms the map; `moveCamera` does not call this. */
    onDrag(): void;
    /** The camera has come to rest. */
    onCameraChange(camera: Camera): void;
}

export interface TileOverlay {
    /** Serves images of 512 × 512 pixels. */
    urlTemplate: string;
    cacheDirectoryUri: string;
    /** A cached tile older than this is shown, then downloaded again. */
    refreshAgeMs: number;
    /** Shows only cached tiles. */
    isOffline: boolean;
}

export interface TileMapProps extends MapViewProps {
    tileOverlay: TileOverlay;
    /** Shown where there is no tile. */
    backgroundColor: string;
}

export interface MapGateway {
    /** Mount it only when `AppConfig.isNativeMapAvailable` is true. */
    TileMap: ComponentType<TileMapProps>;
}
