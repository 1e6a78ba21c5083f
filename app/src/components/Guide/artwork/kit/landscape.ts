import {
    drawOval,
    drawRect,
    fadeShape,
    fillPath,
    placeShape,
    strokePath,
    type ArtworkColor,
    type Shape,
} from './shapes';

/** Drawings keep their subject in the centre square, because cards and stamps crop the sides. */
export const DRAWING_SIZE = { width: 160, height: 120 };

export const CLOUD = fillPath(
    'white',
    'M-12 0a4 4 0 0 1 1-8 7 7 0 0 1 13-2 5 5 0 0 1 7 3 3.5 3.5 0 0 1 2 7Z',
);
export const BIRDS = strokePath('teal', 0.9, 'M0 0q3-3 5 1 2-4 5-1M12-6q2-2 4 1 2-3 4-1');

export function drawGround(color: ArtworkColor, y: number): Shape {
    return drawRect(color, 0, y, DRAWING_SIZE.width, DRAWING_SIZE.height - y);
}

export function drawSky(color: ArtworkColor, sunX: number, sunY = 30): Shape {
    return [
        drawGround(color, 0),
        fadeShape(0.4, drawOval('white', sunX, sunY, 14)),
        drawOval('amber', sunX, sunY, 9),
        placeShape(CLOUD, 160 - sunX, 30),
        placeShape(CLOUD, sunX + (sunX < 80 ? -20 : 20), sunY + 12, 0.7),
    ];
}

/** Two ranges whose feet are at `y`. */
export function drawHills(y: number): Shape {
    return [
        fillPath('farHill', `M0 ${y}v-20q14-20 28-12t26 2 28 4 34-10 44 14v22Z`),
        fillPath('leaf', `M0 ${y}v-12q18-12 40 0t56 4 64-10v18Z`),
    ];
}

export function drawSea(y: number): Shape {
    return [
        drawGround('sea', y),
        fillPath('deepSea', 'M0 108q20-6 40 0t40 0 40 0 40 0v12H0Z'),
        fadeShape(
            0.7,
            strokePath(
                'white',
                1,
                `M10 ${y + 8}h12m4 0h3M128 ${y + 7}h14M22 101h10M112 100h12m4 0h4M66 113h14`,
            ),
        ),
    ];
}

/** The origin is the foot of the trunk. */
export function drawTree(x: number, y: number, scale = 1, color: ArtworkColor = 'green'): Shape {
    const tree = [
        fillPath(color, 'M-7-9a8 8 0 0 1-3-15 10 10 0 0 1 20 0 8 8 0 0 1-3 15Z'),
        fadeShape(0.2, drawOval('white', -3, -25, 5, 4)),
        strokePath('darkWood', 1.8, 'M0 0v-17m0 7 4-4m-4 2-4-4'),
    ];
    return placeShape(tree, x, y, scale);
}

export function drawPine(x: number, y: number, scale = 1): Shape {
    const pine = [
        drawRect('darkWood', -1, -6, 2, 6),
        fillPath('green', 'M0-36 7-23H4l6 10H6l6 8h-24l6-8h-4l6-10h-3Z'),
    ];
    return placeShape(pine, x, y, scale);
}

export function drawBush(x: number, y: number, scale = 1, color: ArtworkColor = 'green'): Shape {
    return placeShape(
        fillPath(color, 'M-12 0a6 6 0 0 1 5-8 7 7 0 0 1 13 0 6 6 0 0 1 6 8Z'),
        x,
        y,
        scale,
    );
}

/** Sky, hills, a lawn from y = 88 and a path to the middle of it. */
export function drawVillageSetting(skyColor: ArtworkColor, sunX: number): Shape {
    return [
        drawSky(skyColor, sunX),
        drawHills(88),
        drawGround('grass', 88),
        fillPath('sand', 'M68 90h24l20 30H48Z'),
        drawBush(12, 120, 1.5, 'leaf'),
        drawBush(146, 120, 1.8, 'leaf'),
    ];
}
