import { drawGround } from './landscape';
import {
    drawOval,
    drawRect,
    fadeShape,
    fillPath,
    strokePath,
    type ArtworkColor,
    type Shape,
} from './shapes';

export function drawTable(wallColor: ArtworkColor, clothColor: ArtworkColor): Shape {
    const checks = `M6 72${'v48m16-48'.repeat(10)}M0 82h160M0 98h160M0 114h160`;
    return [
        drawGround(wallColor, 0),
        fadeShape(0.35, drawOval('white', 80, 62, 50)),
        drawGround(clothColor, 70),
        fadeShape(0.14, strokePath('white', 4, checks)),
    ];
}

export const PLATE: Shape = [
    fadeShape(0.2, drawOval('black', 80, 85, 49, 18)),
    drawOval('white', 80, 80, 50, 19),
    drawOval('deepSea', 80, 80, 45, 16),
    drawOval('white', 80, 80, 44, 15),
];

/** The bowl's opening is centred on (80, 62). */
export function drawBowl(color: ArtworkColor, contentsColor: ArtworkColor): Shape {
    return [
        fadeShape(0.2, drawOval('black', 80, 100, 32, 5)),
        drawRect(color, 64, 92, 32, 9, 2),
        fillPath(color, 'M38 62c0 46 84 46 84 0Z'),
        strokePath('cream', 1.2, 'M48 80q4 6 8 3t8 3 8 1 8 1 8-1 8-1 8-3 8-3'),
        drawOval('cream', 80, 62, 42, 13),
        drawOval(contentsColor, 80, 62, 38, 10.5),
    ];
}

/** Rises from `y`. */
export function drawSteam(y: number): Shape {
    const curl = 'q-4-4 0-8t0-8';
    return strokePath('white', 2.2, `M68 ${y}${curl}M80 ${y - 4}${curl}M92 ${y}${curl}`);
}

export const CHOPSTICKS = strokePath('darkWood', 1.8, 'M86 110l56-16M88 114l56-14');

export const TEACUP: Shape = [
    fillPath('cream', 'M-9-14h18q0 14-6 15h-6q-6-1-6-15Z'),
    drawOval('white', 0, -14, 9, 3),
    drawOval('clay', 0, -14, 7.5, 2),
    strokePath('deepSea', 1, 'M-6-6q6 3 12 0'),
];

export function drawDumpling(color: ArtworkColor): Shape {
    return [
        fillPath('green', 'M-18 0l12-8 24 6-9 9Z'),
        fillPath(color, 'M-13 0c-2-20 28-20 26 0q-13 6-26 0Z'),
        fadeShape(0.6, strokePath('white', 1.4, 'M-9-6q1-4 5-5')),
        drawOval('red', 1, -11, 1.8, 1.2),
    ];
}
