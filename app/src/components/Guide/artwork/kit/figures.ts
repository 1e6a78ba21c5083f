import {
    drawDots,
    drawOval,
    drawRect,
    fillPath,
    mirrorShape,
    repeatShape,
    strokePath,
    type Shape,
} from './shapes';

// Figures that several drawings and the camera's stickers share. Each is centred on its origin.

export const FERRY: Shape = [
    strokePath('teal', 0.8, 'M-12-12v-11'),
    fillPath('pink', 'M-12-23l-7 2.5 7 2.5Z'),
    drawRect('amber', 0, -20, 6, 8, 1),
    drawRect('cream', -18, -11, 33, 13),
    drawRect('clay', -21, -14, 39, 3.5, 1.5),
    repeatShape(drawRect('deepSea', -15, -8, 5, 5, 1), 4, 7.5),
    fillPath('green', 'M-26 0h40l14-4q-2 12-11 15h-37q-5-4-6-11Z'),
    strokePath('white', 1.2, 'M-24 3h39l10-3'),
    repeatShape([drawOval('orange', -12, 6, 2.6), drawOval('green', -12, 6, 1.2)], 3, 10),
];

export const JUNK: Shape = [
    strokePath('darkWood', 1, 'M2 12v-34M-13 12v-23'),
    fillPath('red', 'M-2-18 9-23q9 14 8 30H-4ZM-15-8l6-4q4 9 3 19h-13Z'),
    strokePath('darkWood', 0.5, 'M-2-12l14-4M-3-6l18-3M-3 1l19-2M-16-3l9-2M-17 2l11-1'),
    fillPath('wood', 'M-23 8q20 5 36 1l10-3q-1 10-8 12h-29q-6-3-9-10Z'),
];

export const LOCOMOTIVE: Shape = [
    fillPath('teal', 'M-24-6l-3-13h12l-3 13Z'),
    drawOval('amber', -4, -8, 4.5, 5),
    drawRect('green', -30, -8, 44, 20, 6),
    strokePath('amber', 1.2, 'M-15-7v18M5-7v18'),
    drawRect('red', 10, -18, 21, 30),
    drawRect('teal', 6, -22, 29, 4.5, 2),
    drawRect('cream', 15, -13, 11, 10, 2),
    drawOval('amber', -31, 1, 2.5, 3.5),
    fillPath('teal', 'M-30 10h63v5h-57v6h-13Z'),
    repeatShape(
        [
            drawOval('teal', -14, 16, 7.5),
            drawOval('red', -14, 16, 5.5),
            drawOval('cream', -14, 16, 1.8),
        ],
        3,
        17,
    ),
    strokePath('cream', 1.4, 'M-14 18h34'),
];

export const EGRET: Shape = [
    strokePath('teal', 0.9, 'M-2 8v14M2 8l2 7-2 7'),
    fillPath('white', 'M-16 9Q-10-4 3-3q4-2 1-7-3-9 4-10 5 0 5 4-5 1-4 5 6 12-1 17-8 5-24 3Z'),
    fillPath('amber', 'M12-19l10 3-10 1Z'),
    strokePath('brick', 0.7, 'M-9 5q8 2 12-4'),
    drawOval('teal', 9, -17.5, 0.8),
];

export const FISH: Shape = [
    fillPath('orange', 'M-14 0Q-4-11 8-2l7-5-2 7 2 7-7-5Q-4 11-14 0Z'),
    strokePath('cream', 0.8, 'M-6-4q2 4 0 8M-1-3q2 3 0 6M3-2q1 2 0 4'),
    drawOval('teal', -9.5, -1, 0.9),
];

export const STRAWBERRY: Shape = [
    fillPath('red', 'M0-10c16-5 15 14 0 24-15-10-16-29 0-24Z'),
    drawDots('cream', 1.2, 'M-7-3M0-2M7-3M-4 3M4 3M0 8'),
    fillPath('green', 'M0-13l8-1-3 3 5 4-7-1-3 4-3-4-7 1 5-4-3-3Z'),
    strokePath('green', 1.4, 'M0-11q0-4 2-6'),
];

export const BEE: Shape = [
    mirrorShape(fillPath('white', 'M0-4q-11-4-7-10Q0-16 0-4Z'), 0),
    drawOval('amber', 0, 0, 9, 6.5),
    fillPath('teal', 'M-5-5.4l3-1V6.4l-3-1ZM0-6.5l3 .4V6.1l-3 .4ZM-8.5-1.5-12 0l3.5 1.5Z'),
    drawOval('teal', 6, -1.5, 0.9),
];

export const FLOWER: Shape = [
    drawDots('white', 4, 'M0-3M3-1M2 2.5M-2 2.5M-3-1'),
    drawOval('amber', 0, 0, 1.7),
];

export const LOTUS: Shape = [
    drawOval('green', 0, 2, 11, 3),
    mirrorShape(fillPath('pink', 'M0 1q-8 0-9-7 7 0 9 7Z'), 0),
    fillPath('blush', 'M0 1q-7-6 0-12 7 6 0 12Z'),
];

export const SPARKLE = fillPath('amber', 'M0-5q1 4 5 5-4 1-5 5-1-4-5-5 4-1 5-5Z');
