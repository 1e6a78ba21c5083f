import {
    BEE,
    BIRDS,
    CLOUD,
    drawDots,
    drawLantern,
    drawOval,
    drawRect,
    EGRET,
    fadeShape,
    FERRY,
    fillPath,
    FISH,
    FLOWER,
    JUNK,
    LOTUS,
    mirrorShape,
    placeShape,
    repeatShape,
    SPARKLE,
    strokePath,
    type Shape,
} from '../Guide/artwork/kit';

// Frames fill the 300 × 400 photo frame. Stickers fit a 60 × 60 square around their origin.

function drawPerforatedBorder(): Shape {
    return [
        fillPath('cream', 'M0 0h300v400H0ZM16 16v324h268V16Z'),
        repeatShape([drawOval('cream', 16, 25, 4), drawOval('cream', 284, 25, 4)], 18, 0, 18),
        repeatShape([drawOval('cream', 24, 16, 4), drawOval('cream', 24, 340, 4)], 15, 18),
    ];
}

export function drawPostcardFrame(): Shape {
    const postageStamp = [
        drawRect('white', -27, -32, 54, 64, 2),
        drawRect('sky', -23, -28, 46, 56),
        drawRect('sea', -23, 14, 46, 14),
        placeShape(JUNK, 0, 4, 0.9),
    ];
    return [
        drawPerforatedBorder(),
        repeatShape(
            [fillPath('red', 'M0 400l8-8h15l-8 8Z'), fillPath('deepSea', 'M25 400l8-8h15l-8 8Z')],
            6,
            50,
        ),
        placeShape(postageStamp, 246, 58, 1, 8),
        repeatShape(strokePath('white', 1.5, 'M176 62q8-6 16 0t16 0 16 0'), 3, 0, 8),
    ];
}

export function drawLanternFrame(): Shape {
    return [
        drawRect('red', 0, 0, 300, 14),
        repeatShape(
            [
                drawRect('green', 0, 0, 20, 14),
                drawOval('green', 10, 14, 10, 8),
                drawOval('amber', 10, 13, 3),
            ],
            15,
            20,
        ),
        mirrorShape(
            [
                strokePath('amber', 1.5, 'M34 22v24'),
                drawLantern(34, 44, 4.4),
                drawLantern(88, 22, 2.8),
                placeShape(SPARKLE, 66, 96, 1.4),
                placeShape(SPARKLE, 22, 140),
                placeShape(CLOUD, 24, 354, 3),
                placeShape(SPARKLE, 30, 300, 1.3),
            ],
            150,
        ),
        fillPath('red', 'M0 348q150 14 300 0v52H0Z'),
        strokePath('amber', 2.5, 'M0 348q150 14 300 0'),
    ];
}

export function drawSeasideFrame(): Shape {
    const waves = `q15-10 30 0${'t30 0'.repeat(10)}V400H-15Z`;
    return [
        fadeShape(0.4, drawOval('white', 250, 50, 34)),
        drawOval('amber', 250, 50, 23),
        placeShape(CLOUD, 222, 78, 2),
        placeShape(CLOUD, 46, 52, 2.6),
        placeShape(BIRDS, 110, 48, 2),
        placeShape(JUNK, 240, 308, 2),
        fillPath('sea', `M-15 338${waves}`),
        placeShape(FERRY, 62, 332, 1.5),
        placeShape(FISH, 150, 322, 1, 35),
        fillPath('teal', `M0 352${waves}`),
    ];
}

export function drawWetlandFrame(): Shape {
    const leaf = fillPath('leaf', 'M0 0q18-14 40 0Q18 14 0 0Z');
    const reed = [strokePath('leaf', 2.5, 'M0 0v-90'), strokePath('wood', 7, 'M0-66v-16')];
    return [
        mirrorShape(
            [
                [0, 35, 70].map((degrees) => placeShape(leaf, 0, 2, 1.9, degrees + 8)),
                placeShape(FLOWER, 22, 22, 3),
                placeShape(FLOWER, 66, 14, 1.8),
            ],
            150,
        ),
        placeShape(BEE, 216, 62, 1.5, -15),
        placeShape(reed, 14, 370, 1.3, -3),
        placeShape(reed, 30, 370, 1, 7),
        placeShape(EGRET, 232, 300, 2.6),
        fillPath('green', 'M0 346q70-12 150 4t150-4v54H0Z'),
        placeShape(LOTUS, 62, 344, 2),
    ];
}

export const BAMBOO_HAT: Shape = [
    fillPath('teal', 'M-27 0h54l1 9q-28-9-56 0Z'),
    drawOval('orange', 0, 0, 28, 5),
    fillPath('sand', 'M-28-1 0-20 28-1Q0 7-28-1Z'),
    strokePath('orange', 0.6, 'M0-20-16 1M0-20-6 2.5M0-20 6 2.5M0-20 16 1M-14-10q14 4 28 0'),
    placeShape(FLOWER, 15, -3, 0.9),
];

export const SUNGLASSES: Shape = [
    strokePath('pink', 2, 'M-4-2q4-3 8 0'),
    mirrorShape(
        [
            drawRect('pink', 3, -8, 24, 18, 7),
            drawRect('teal', 5.5, -5.5, 19, 13, 5),
            strokePath('mint', 1, 'M10 2l5-5'),
        ],
        0,
    ),
];

export const CAMERA_ICON: Shape = [
    drawRect('teal', -10, -19, 20, 10, 3),
    drawRect('teal', -24, -13, 48, 33, 6),
    drawRect('pink', -24, -4, 48, 15),
    drawOval('cream', 0, 4, 12),
    drawOval('deepSea', 0, 4, 8.5),
    drawOval('white', -3, 1, 2.2),
    drawOval('amber', 17, -8, 2.2),
    placeShape(SPARKLE, 24, -21, 1.2),
];

export const COMPASS_ROSE: Shape = [
    drawOval('cream', 0, 0, 22),
    drawDots('stone', 2.5, 'M0-18M18 0M0 18M-18 0'),
    placeShape([fillPath('red', 'M0-17 6 0H-6Z'), fillPath('teal', 'M0 17 6 0H-6Z')], 0, 0, 1, 35),
    drawOval('amber', 0, 0, 2.5),
];
