import {
    CHOPSTICKS,
    drawBowl,
    drawDots,
    drawDumpling,
    drawOval,
    drawRect,
    drawSteam,
    drawTable,
    fillPath,
    FISH,
    placeShape,
    PLATE,
    repeatShape,
    SPARKLE,
    strokePath,
    TEACUP,
    type Drawings,
    type Shape,
} from '../kit';

const PORK_CUBE: Shape = [
    drawRect('clay', -9, -8, 18, 16, 3),
    drawRect('peach', -9, -3, 18, 3),
    drawRect('darkWood', -9, -9, 18, 5.5, 2.5),
    strokePath('salmon', 1, 'M-5-7h5'),
];

const STUFFED_TOFU: Shape = [
    drawRect('cream', -11, -6, 22, 15, 2),
    fillPath('sand', 'M-11 5h22v2q0 2-2 2H-9q-2 0-2-2Z'),
    fillPath('amber', 'M-11-4l4-8H7l4 8Z'),
    drawOval('clay', 0, -9, 6, 4),
    drawDots('leaf', 1.8, 'M-1-11M2-9'),
];

const STUFFED_MELON: Shape = [
    drawRect('green', -10, -6, 20, 14, 5),
    strokePath('leaf', 1.5, 'M-6-2v7M-2 0v6M2 0v6M6-2v7'),
    drawOval('grass', 0, -5, 10, 5),
    drawOval('clay', 0, -6, 6.5, 3.8),
];

const RICE_CRACKER: Shape = [
    drawRect('orange', -19, -6, 38, 14, 3),
    drawRect('sand', -19, -8, 38, 13, 3),
    drawDots('cream', 3, 'M-15-4M-9-5M-3-4M4-5M10-4M15-3M-13 1M-6 1M1 0M7 1M13 2'),
    drawDots('clay', 2.2, 'M-10-1M5-2'),
];

const EGG_ROLL: Shape = [
    drawRect('orange', -12, -17, 24, 26, 11),
    drawOval('amber', 0, 0, 12, 11),
    drawOval('cream', 0, 0, 9, 8),
    strokePath('amber', 2, 'M0 0q3-1 2 2-4 4-6-1-1-7 6-6 7 2 7 7'),
    drawDots('leaf', 1.5, 'M-6 2M4 4M-2-13M4-14'),
];

const WIFE_CAKE: Shape = [
    drawOval('sand', 0, 4, 22, 11),
    drawOval('amber', 0, 0, 22, 11),
    drawOval('orange', 0, -1, 16, 7),
    strokePath('cream', 1.8, 'M-7-4l4 5M1-5l4 5'),
    drawDots('cream', 1.2, 'M-12-1M-9 3M9-3M11 1M2 4'),
];

const FRIED_PATTY: Shape = [
    drawOval('clay', 0, 3, 15, 8),
    drawOval('amber', 0, 0, 15, 8),
    strokePath('orange', 2, 'M-9 0l6-4M-4 3l9-7M3 4l6-4'),
    drawDots('green', 1.6, 'M-7 3M1-4M9 2'),
];

const CUTTLEFISH: Shape = [
    strokePath('salmon', 2.2, 'M-5 8q-1 8-6 8M-2 8q1 7-3 11M2 8q-1 7 3 11M5 8q1 8 6 8'),
    fillPath('salmon', 'M0-19q16 10 9 22H-9q-7-12 9-22Z'),
    fillPath('cream', 'M0-17q10 10 7 25-7 5-14 0-3-15 7-25Z'),
    drawDots('teal', 1.8, 'M-3 4M3 4'),
];

const GARNISH: Shape = [strokePath('green', 1, 'M0 0l8-7'), drawDots('leaf', 4.5, 'M8-8M4-7M9-4')];

export const FOOD_DRAWINGS = {
    saltedChicken: () => [
        drawTable('mint', 'green'),
        PLATE,
        drawSteam(42),
        fillPath('amber', 'M48 80c-4-40 54-46 60-2q-28 16-60 2Z'),
        fillPath(
            'orange',
            'M82 68c4-14 22-8 26-10l3 5c-5 4-6 20-20 19q-11-3-9-14ZM54 70q12-8 20 4-8 10-18 6Z',
        ),
        strokePath('cream', 4, 'M109 60l8-6'),
        drawDots('cream', 5, 'M117 51M120 55'),
        drawDots('white', 1.4, 'M64 58M72 53M80 56M70 62M88 54M60 64'),
        placeShape(GARNISH, 44, 90),
        CHOPSTICKS,
    ],
    braisedPork: () => [
        drawTable('amber', 'clay'),
        drawBowl('teal', 'wood'),
        placeShape(PORK_CUBE, 80, 48, 1, 5),
        placeShape(PORK_CUBE, 60, 58, 1, -12),
        placeShape(PORK_CUBE, 100, 58, 1, 14),
        placeShape(PORK_CUBE, 80, 63),
        drawDots('black', 2.5, 'M47 62M68 69M93 69M113 62'),
        placeShape(GARNISH, 82, 44, 0.8),
        drawSteam(34),
        CHOPSTICKS,
    ],
    stuffedTofu: () => [
        drawTable('blush', 'pink'),
        PLATE,
        drawOval('sand', 80, 81, 38, 11),
        placeShape(STUFFED_TOFU, 66, 63, 1.1),
        placeShape(STUFFED_MELON, 94, 64, 1.1),
        placeShape(STUFFED_MELON, 54, 79, 1.1),
        placeShape(STUFFED_MELON, 107, 79, 1.1),
        placeShape(STUFFED_TOFU, 80, 81, 1.15),
        drawSteam(42),
    ],
    steamedDumplings: () => [
        drawTable('sky', 'deepSea'),
        fillPath('sand', 'M34 70v16c4 20 88 20 92 0V70Z'),
        strokePath('wood', 1, 'M35 80c8 17 82 17 90 0M80 86v14'),
        drawOval('cream', 80, 70, 46, 16),
        drawOval('wood', 80, 70, 42, 13),
        placeShape(drawDumpling('blush'), 80, 63, 1.1),
        placeShape(drawDumpling('grass'), 60, 74, 1.1),
        placeShape(drawDumpling('white'), 99, 75, 1.1),
        drawSteam(42),
    ],
    riceCrackers: () => [
        drawTable('salmon', 'teal'),
        placeShape(TEACUP, 128, 72),
        PLATE,
        placeShape(RICE_CRACKER, 60, 79, 1.05),
        placeShape(RICE_CRACKER, 101, 79, 1.05),
        placeShape(RICE_CRACKER, 80, 63, 1.05),
        placeShape(RICE_CRACKER, 78, 45, 1.05, -8),
        placeShape(SPARKLE, 42, 42),
        placeShape(SPARKLE, 112, 34, 0.7),
    ],
    driedSeafood: () => [
        drawTable('deepSea', 'wood'),
        strokePath('cream', 1, 'M0 26h160M32 26v8m24-8v8m24-8v8m24-8v8m24-8v8'),
        repeatShape(placeShape(FISH, 32, 48, 1.1, 90), 3, 48),
        repeatShape(placeShape(CUTTLEFISH, 56, 48, 0.85), 2, 48),
        repeatShape(
            [
                fillPath('red', 'M0 0h20v12a10 8 0 0 1-20 0Z'),
                fillPath('cream', 'M20 0h20v12a10 8 0 0 1-20 0Z'),
            ],
            4,
            40,
        ),
        repeatShape(
            [
                drawDots('salmon', 7, 'M35 84M42 80M49 80M55 84M45 85'),
                fillPath('sand', 'M29 85h32l-4 15H33Z'),
                strokePath('orange', 0.8, 'M32 90h26m-25 5h24'),
            ],
            3,
            35,
        ),
    ],
    eggRoll: () => [
        drawTable('paleMint', 'leaf'),
        PLATE,
        placeShape(EGG_ROLL, 54, 76, 1.05, -12),
        placeShape(EGG_ROLL, 106, 76, 1.05, 12),
        placeShape(EGG_ROLL, 80, 79, 1.1),
        placeShape(CUTTLEFISH, 80, 36, 0.85, 15),
        CHOPSTICKS,
    ],
    wifeCake: () => [
        drawTable('blush', 'red'),
        placeShape(TEACUP, 34, 70, 1.1),
        PLATE,
        placeShape(WIFE_CAKE, 62, 77),
        placeShape(WIFE_CAKE, 99, 77),
        placeShape(WIFE_CAKE, 82, 60, 1.1, -6),
        fillPath('pink', 'M82 42c-18-11-7-21 0-13 7-8 18 2 0 13Z'),
    ],
    noodleBowl: () => [
        drawTable('peach', 'green'),
        drawBowl('red', 'orange'),
        strokePath(
            'cream',
            1.6,
            'M48 62q5-6 10 0t10 0 10 0M54 67q5-5 10 0t10 1 10 0M58 62q-3-14 2-31m3 31q-3-14 2-32m3 32q-3-14 2-33',
        ),
        strokePath('darkWood', 1.8, 'M50 33l68-12M50 37l69-10'),
        placeShape(FRIED_PATTY, 95, 57, 1.3, -8),
        drawDots('stone', 4, 'M88 56M98 53M101 59'),
        placeShape(GARNISH, 72, 68),
    ],
    cuttlefishCake: () => [
        drawTable('sky', 'salmon'),
        strokePath('wood', 7, 'M116 72l30-12'),
        drawOval('teal', 76, 84, 45, 19),
        drawOval('stone', 76, 79, 46, 19),
        drawOval('teal', 76, 79, 43, 16.5),
        placeShape(FRIED_PATTY, 58, 78, 1.1),
        placeShape(FRIED_PATTY, 93, 80, 1.1),
        placeShape(FRIED_PATTY, 78, 42, 1.2, -20),
        strokePath('white', 1.5, 'M54 56q-3-8 1-15M102 54q4-7 1-15'),
        placeShape(SPARKLE, 108, 28),
    ],
} satisfies Drawings;
