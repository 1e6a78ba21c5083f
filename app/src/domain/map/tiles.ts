import type { Point } from './plane';
import type { Camera } from './viewport';

/** Offline, the native overlay enlarges a cached tile from up to this many levels below. */
const MAX_UPSCALE_LEVEL_COUNT = 3;

const IMAGE_SIGNATURES = [
    [0x89, 0x50, 0x4e, 0x47], // PNG
    [0xff, 0xd8, 0xff], // JPEG
    [0x52, 0x49, 0x46, 0x46], // WebP
];
export const IMAGE_SIGNATURE_BYTE_COUNT = 4;

export interface TileAddress {
    z: number;
    x: number;
    y: number;
}

export function findTileAddress(point: Point, z: number): TileAddress {
    return { z, x: Math.floor(point.x * 2 ** z), y: Math.floor(point.y * 2 ** z) };
}

/** Replaces `{z}`, `{x}` and `{y}`. */
export function fillTileTemplate(template: string, { z, x, y }: TileAddress): string {
    return template.replace('{z}', String(z)).replace('{x}', String(x)).replace('{y}', String(y));
}

export function hasImageSignature(firstBytes: Uint8Array): boolean {
    return IMAGE_SIGNATURES.some((signature) =>
        signature.every((byte, index) => firstBytes[index] === byte),
    );
}

/** The tiles from which the offline overlay can draw the centre of the view. */
export function listCenterTiles({ center, zoom }: Camera): TileAddress[] {
    return Array.from({ length: MAX_UPSCALE_LEVEL_COUNT + 1 }, (_, levelCount) =>
        findTileAddress(center, Math.round(zoom) - levelCount),
    );
}
