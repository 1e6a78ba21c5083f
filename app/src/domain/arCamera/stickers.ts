import { FRAME_SIZE } from './photoFrame';

const MIN_STICKER_SIZE = 40;
const MAX_STICKER_SIZE = 360;

/** A square sticker's centre and side in frame units, and its clockwise rotation. */
export interface StickerPlacement {
    x: number;
    y: number;
    size: number;
    degrees: number;
}

export interface StickerChange {
    deltaX?: number;
    deltaY?: number;
    scale?: number;
    deltaDegrees?: number;
}

function clampValue(value: number, minimum: number, maximum: number): number {
    return Math.min(Math.max(value, minimum), maximum);
}

/** The centre stays inside the frame, so that a sticker can always be reached again. */
export function transformSticker<Sticker extends StickerPlacement>(
    sticker: Sticker,
    { deltaX = 0, deltaY = 0, scale = 1, deltaDegrees = 0 }: StickerChange,
): Sticker {
    return {
        ...sticker,
        x: clampValue(sticker.x + deltaX, 0, FRAME_SIZE.width),
        y: clampValue(sticker.y + deltaY, 0, FRAME_SIZE.height),
        size: clampValue(sticker.size * scale, MIN_STICKER_SIZE, MAX_STICKER_SIZE),
        degrees: (sticker.degrees + deltaDegrees) % 360,
    };
}

export function findNearestStickerIndex(
    stickers: readonly StickerPlacement[],
    x: number,
    y: number,
): number {
    const distances = stickers.map((sticker) => Math.hypot(sticker.x - x, sticker.y - y));
    return distances.indexOf(Math.min(...distances));
}
