import type { Coordinate } from '@waypost/common';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

import type { Box, Size } from '../../domain/map/plane';
import {
    calculateExtent,
    calculatePaddingOffset,
    centerCamera,
    clampZoom,
    fitCameraAroundCorner,
    projectToScreen,
    projectToWorld,
    zoomCamera,
    type Camera,
    type Padding,
} from '../../domain/map/viewport';
import type { MapViewHandle } from '../../gateways/map.gateway';

const FOLLOW_ZOOM = 15;

type CameraMode = { kind: 'fit' } | { kind: 'follow'; zoom: number } | { kind: 'free' };

interface MapCameraOptions {
    /** The world box that the `fit` mode shows. Null shows the position, or else Hong Kong. */
    extent: Box | null;
    /** A change returns a moved map to the `fit` mode. Defaults to the value of `extent`. */
    fitKey?: string;
    size: Size;
    padding: Padding;
    /** The area that buttons cover at the bottom right. */
    buttonsSize: Size;
    position: Coordinate | null;
    /** Moved into view when a card that opens for it would cover it. */
    selection: Coordinate | undefined;
    isFollowingInitially: boolean;
}

export interface MapCamera {
    camera: Camera;
    mode: CameraMode['kind'];
    /** Records where the map view has come to rest. */
    setCamera: (camera: Camera) => void;
    fitExtent: () => void;
    followPosition: () => void;
    releaseCamera: () => void;
    zoomBy: (zoomDelta: number) => void;
    zoomTo: (coordinate: Coordinate, zoom: number) => void;
}

/** The camera fits an extent or follows the user's position, until the user moves the map. */
export function useMapCamera({
    extent,
    fitKey = JSON.stringify(extent),
    size,
    padding,
    buttonsSize,
    position,
    selection,
    isFollowingInitially,
}: MapCameraOptions): [MapCamera, RefObject<MapViewHandle | null>] {
    const mapRef = useRef<MapViewHandle>(null);
    const [mode, setMode] = useState<CameraMode>(
        isFollowingInitially ? { kind: 'follow', zoom: FOLLOW_ZOOM } : { kind: 'fit' },
    );
    const targetCamera =
        mode.kind === 'follow' && position
            ? centerCamera(projectToWorld(position), mode.zoom, padding)
            : fitCameraAroundCorner(
                  extent ?? calculateExtent(position ? [position] : []),
                  size,
                  padding,
                  buttonsSize,
              );
    const [camera, setCamera] = useState(targetCamera);

    const [previousFitKey, setPreviousFitKey] = useState(fitKey);
    if (fitKey !== previousFitKey) {
        setPreviousFitKey(fitKey);
        if (mode.kind === 'free') {
            setMode({ kind: 'fit' });
        }
    }

    const targetKey = mode.kind === 'free' ? null : JSON.stringify(targetCamera);
    const moveToTarget = useEffectEvent(() => mapRef.current?.moveCamera(targetCamera));
    useEffect(() => {
        if (targetKey !== null) {
            moveToTarget();
        }
    }, [targetKey]);

    const revealSelection = useEffectEvent(() => {
        if (!selection || mode.kind !== 'free') {
            return;
        }
        if (projectToScreen(selection, { ...camera, ...size }).y > size.height - padding.bottom) {
            mapRef.current?.moveCamera(
                centerCamera(projectToWorld(selection), camera.zoom, padding),
            );
        }
    });
    useEffect(() => revealSelection(), [selection?.lat, selection?.lng, padding.bottom]);

    function releaseCamera(): void {
        setMode((previousMode) => (previousMode.kind === 'free' ? previousMode : { kind: 'free' }));
    }

    function moveFreely(nextCamera: Camera): void {
        releaseCamera();
        setCamera(nextCamera);
        mapRef.current?.moveCamera(nextCamera);
    }

    function zoomBy(zoomDelta: number): void {
        if (mode.kind === 'follow' && position) {
            setMode({ kind: 'follow', zoom: clampZoom(mode.zoom + zoomDelta) });
        } else {
            moveFreely(zoomCamera(camera, zoomDelta, calculatePaddingOffset(padding)));
        }
    }

    const mapCamera: MapCamera = {
        camera,
        mode: mode.kind,
        setCamera,
        fitExtent: () => setMode({ kind: 'fit' }),
        followPosition: () => setMode({ kind: 'follow', zoom: Math.max(camera.zoom, FOLLOW_ZOOM) }),
        releaseCamera,
        zoomBy,
        zoomTo: (coordinate, zoom) =>
            moveFreely(centerCamera(projectToWorld(coordinate), zoom, padding)),
    };
    return [mapCamera, mapRef];
}
