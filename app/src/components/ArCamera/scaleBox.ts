import type { ViewStyle } from 'react-native';

import type { StickerPlacement } from '../../domain/arCamera/stickers';

/** Converts a box in frame units to a style in points. */
export function scaleBox(
    left: number,
    top: number,
    width: number,
    height: number,
    scale: number,
): ViewStyle {
    return { left: left * scale, top: top * scale, width: width * scale, height: height * scale };
}

export function scaleStickerBox(
    { x, y, size, degrees }: StickerPlacement,
    scale: number,
): ViewStyle {
    return {
        ...scaleBox(x - size / 2, y - size / 2, size, size, scale),
        transform: [{ rotate: `${degrees}deg` }],
    };
}
