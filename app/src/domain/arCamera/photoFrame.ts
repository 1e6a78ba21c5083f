import type { Size } from '../map/plane';

export type CameraFacing = 'back' | 'front';

/** Filters are laid out in these units, and scaled to the viewfinder and to the saved photo. */
export const FRAME_SIZE: Size = { width: 300, height: 400 };
export const SAVED_PHOTO_WIDTH_PX = 1536;

export function getFrameSize(width: number): Size {
    return { width, height: (width * FRAME_SIZE.height) / FRAME_SIZE.width };
}

/** Returns the largest frame that fits in `bounds`. */
export function fitFrame(bounds: Size): Size {
    return getFrameSize(
        Math.min(bounds.width, (bounds.height * FRAME_SIZE.width) / FRAME_SIZE.height),
    );
}
