import type { StickerPlacement } from '../../domain/arCamera/stickers';
import type { ColorName } from '../../theme';
import {
    BEE,
    drawDumpling,
    drawLantern,
    drawRect,
    EGRET,
    FERRY,
    JUNK,
    LOCOMOTIVE,
    placeShape,
    STRAWBERRY,
    TEACUP,
    type ArtworkColor,
    type Shape,
} from '../Guide/artwork/kit';
import {
    BAMBOO_HAT,
    COMPASS_ROSE,
    drawLanternFrame,
    drawPostcardFrame,
    drawSeasideFrame,
    drawWetlandFrame,
    SUNGLASSES,
} from './filterArtwork';

export type FilterId =
    'postcard' | 'nearby' | 'explorer' | 'lanterns' | 'snacks' | 'seaside' | 'wetland' | 'journey';

type StickerName =
    'hat' | 'sunglasses' | 'strawberry' | 'dumpling' | 'teacup' | 'locomotive' | 'junk' | 'bee';

export interface Sticker extends StickerPlacement {
    name: StickerName;
    shape: Shape;
}

export interface Filter {
    id: FilterId;
    thumbnail: Shape;
    /** The district's name is written along the bottom of a frame. */
    frame?: { shape: Shape; captionColor: ColorName };
    stickers: Sticker[];
}

function drawThumbnail(background: ArtworkColor, shape: Shape): Shape {
    return [drawRect(background, -30, -30, 60, 60), shape];
}

const DUMPLING = placeShape(drawDumpling('grass'), 0, 6, 1.5);
const LARGE_STRAWBERRY = placeShape(STRAWBERRY, 0, 2, 1.6);

export const FILTERS: [Filter, ...Filter[]] = [
    {
        id: 'postcard',
        thumbnail: drawThumbnail('cream', placeShape(JUNK, 0, 2, 0.85)),
        frame: { shape: drawPostcardFrame(), captionColor: 'teal' },
        stickers: [],
    },
    { id: 'nearby', thumbnail: drawThumbnail('deepSea', COMPASS_ROSE), stickers: [] },
    {
        id: 'explorer',
        thumbnail: drawThumbnail('mint', [
            placeShape(BAMBOO_HAT, 0, -4, 0.8),
            placeShape(SUNGLASSES, 0, 10, 0.6),
        ]),
        stickers: [
            { name: 'hat', shape: BAMBOO_HAT, x: 150, y: 140, size: 210, degrees: 0 },
            { name: 'sunglasses', shape: SUNGLASSES, x: 150, y: 206, size: 112, degrees: 0 },
        ],
    },
    {
        id: 'lanterns',
        thumbnail: drawThumbnail('peach', drawLantern(0, -24, 3.2)),
        frame: { shape: drawLanternFrame(), captionColor: 'white' },
        stickers: [],
    },
    {
        id: 'snacks',
        thumbnail: drawThumbnail('blush', placeShape(STRAWBERRY, 0, 2, 1.3)),
        stickers: [
            { name: 'strawberry', shape: LARGE_STRAWBERRY, x: 62, y: 80, size: 90, degrees: -15 },
            { name: 'dumpling', shape: DUMPLING, x: 228, y: 110, size: 110, degrees: 10 },
            {
                name: 'teacup',
                shape: placeShape(TEACUP, 0, 16, 2.2),
                x: 66,
                y: 260,
                size: 90,
                degrees: -8,
            },
        ],
    },
    {
        id: 'seaside',
        thumbnail: drawThumbnail('sky', [
            drawRect('sea', -30, 8, 60, 22),
            placeShape(FERRY, 0, 4, 0.8),
        ]),
        frame: { shape: drawSeasideFrame(), captionColor: 'white' },
        stickers: [],
    },
    {
        id: 'wetland',
        thumbnail: drawThumbnail('leaf', placeShape(EGRET, -2, 0, 0.95)),
        frame: { shape: drawWetlandFrame(), captionColor: 'white' },
        stickers: [],
    },
    {
        id: 'journey',
        thumbnail: drawThumbnail('lime', placeShape(LOCOMOTIVE, 1, 0, 0.65)),
        stickers: [
            {
                name: 'locomotive',
                shape: placeShape(LOCOMOTIVE, 1, 0, 0.8),
                x: 90,
                y: 270,
                size: 130,
                degrees: -6,
            },
            { name: 'junk', shape: JUNK, x: 228, y: 190, size: 110, degrees: 4 },
            { name: 'bee', shape: placeShape(BEE, 2, 6, 2), x: 70, y: 80, size: 70, degrees: -10 },
        ],
    },
];
