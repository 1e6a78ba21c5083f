import type { ComponentType, Ref } from 'react';

import type { CameraFacing } from '../domain/arCamera/photoFrame';

export interface CameraPhoto {
    /** A temporary file. A photo from the front camera is mirrored, like its preview. */
    uri: string;
    /** The clockwise rotation that aligns the file with the portrait preview. */
    rotationDegrees: 0 | 90 | 180 | 270;
}

export interface ViewfinderHandle {
    /** Call it only after `onReady`. */
    takePhoto(): Promise<CameraPhoto>;
}

export interface ViewfinderProps {
    ref?: Ref<ViewfinderHandle>;
    facing: CameraFacing;
    onReady(): void;
    onError(): void;
}

export interface CameraGateway {
    /** Fills its parent, cropped around the centre. Only one camera view can be mounted at a time. */
    Viewfinder: ComponentType<ViewfinderProps>;
    deletePhoto(photo: CameraPhoto): void;
}
