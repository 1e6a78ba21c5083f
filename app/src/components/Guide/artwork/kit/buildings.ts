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

// Each part is centred on `x`. A roof's `y` is its eaves; a wall's or an opening's `y` is its foot.

function drawTileLines(x: number, y: number, width: number, height: number): Shape {
    const lines = `v${-height}m4 ${height}`.repeat(Math.floor(width / 4) + 1);
    return fadeShape(0.25, strokePath('black', 0.7, `M${x - width / 2} ${y}${lines}`));
}

/** A temple roof with upturned eaves. */
export function drawCurvedRoof(color: ArtworkColor, x: number, y: number, width: number): Shape {
    const half = width / 2;
    return [
        fillPath(
            color,
            `M${x - half - 6} ${y - 7}q11 2 16-7h${width - 20}q5 9 16 7-2 7-9 7h${6 - width}q-7 0-9-7Z`,
        ),
        drawTileLines(x, y - 1, width - 20, 11),
        strokePath(color, 2, `M${x - half + 7} ${y - 17}q1 3 4 3h${width - 22}q3 0 4-3`),
    ];
}

/** A village roof with a boat-shaped ridge. */
export function drawTiledRoof(
    color: ArtworkColor,
    x: number,
    y: number,
    width: number,
    ridgeColor: ArtworkColor = 'cream',
): Shape {
    const left = x - width / 2;
    return [
        fillPath(color, `M${left - 3} ${y}l4-12h${width - 2}l4 12Z`),
        drawTileLines(x, y - 1, width - 4, 10),
        fillPath(
            ridgeColor,
            `M${left - 2} ${y - 19}q3 5 11 5h${width - 18}q8 0 11-5-1 8-7 8h${10 - width}q-6 0-7-8Z`,
        ),
    ];
}

export function drawWall(
    color: ArtworkColor,
    x: number,
    y: number,
    width: number,
    height: number,
): Shape {
    const left = x - width / 2;
    const courses = `h${width - 2}m${2 - width} -4`.repeat(Math.floor(height / 4));
    return [
        drawRect(color, left, y - height, width, height),
        fadeShape(0.25, strokePath('white', 0.5, `M${left + 1} ${y - 3}${courses}`)),
        fadeShape(0.18, drawRect('teal', left, y - height, width, 3)),
    ];
}

export function drawDoor(
    color: ArtworkColor,
    x: number,
    y: number,
    width: number,
    height: number,
): Shape {
    return [
        drawRect('cream', x - width / 2 - 2, y - height - 2, width + 4, height + 2),
        drawRect(color, x - width / 2, y - height, width, height),
        strokePath('darkWood', 0.6, `M${x} ${y}v${-height}`),
        drawOval('amber', x - 2, y - height / 2, 0.9),
        drawOval('amber', x + 2, y - height / 2, 0.9),
    ];
}

export function drawArch(
    color: ArtworkColor,
    x: number,
    y: number,
    width: number,
    height: number,
): Shape {
    const radius = width / 2;
    return fillPath(
        color,
        `M${x - radius} ${y}v${radius - height}a${radius} ${radius} 0 0 1 ${width} 0V${y}Z`,
    );
}

/** Three steps that descend from `y`. */
export function drawSteps(x: number, y: number, width: number): Shape {
    return (['cream', 'brick', 'cream'] as const).map((color, index) =>
        drawRect(color, x - width / 2 - index * 3, y + index * 2.5, width + index * 6, 2.5),
    );
}

export function drawPlaque(x: number, y: number): Shape {
    return [
        drawRect('teal', x - 8, y, 16, 5, 1),
        strokePath('amber', 1.6, `M${x - 5} ${y + 2.5}h1m3.5 0h1m3.5 0h1`),
    ];
}

/** Hangs from (`x`, `y`). */
export function drawLantern(x: number, y: number, scale = 1): Shape {
    const lantern = [
        strokePath('amber', 0.8, 'M0 0v16'),
        drawRect('amber', -2, 2, 4, 10, 0.5),
        drawOval('red', 0, 7, 5, 4),
        strokePath('salmon', 0.4, 'M-1 3.5q-3 3.5 0 7M1 3.5q3 3.5 0 7'),
    ];
    return placeShape(lantern, x, y, scale);
}

export function drawCottage(color: ArtworkColor, x: number, y: number, scale = 1): Shape {
    const cottage = [
        drawRect(color, -9, -12, 18, 12),
        fillPath('clay', 'M-11-12l3-7H8l3 7Z'),
        fillPath('teal', 'M-6 0v-8h4v8ZM2-8h4v4H2Z'),
    ];
    return placeShape(cottage, x, y, scale);
}
