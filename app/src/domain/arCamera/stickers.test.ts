import { findNearestStickerIndex, transformSticker } from './stickers';

const STICKER = { x: 100, y: 100, size: 80, degrees: 0 };

it('moves, scales and rotates a sticker', () => {
    const change = { deltaX: 20, deltaY: -30, scale: 1.5, deltaDegrees: 45 };

    expect(transformSticker(STICKER, change)).toEqual({ x: 120, y: 70, size: 120, degrees: 45 });
});

it("keeps a sticker's centre inside the 300 × 400 frame", () => {
    expect(transformSticker(STICKER, { deltaX: -500, deltaY: 500 })).toMatchObject({
        x: 0,
        y: 400,
    });
});

it.each([
    [0.01, 40],
    [100, 360],
])('limits a scale of %d to a size of %d', (scale, expectedSize) => {
    expect(transformSticker(STICKER, { scale }).size).toBe(expectedSize);
});

it('finds the sticker nearest to a touch', () => {
    expect(findNearestStickerIndex([STICKER, { ...STICKER, x: 200 }], 160, 100)).toBe(1);
});
