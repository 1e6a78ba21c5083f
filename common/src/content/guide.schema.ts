import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '../fields';
import { defineItem, text, type ServedItem } from './defineItem';

export const ATTRACTION_LISTS = ['sights', 'food', 'culture', 'activity'] as const;
export type AttractionList = (typeof ATTRACTION_LISTS)[number];

/** The drawings that ship with the app, named by subject so that any district can use them. */
export const GUIDE_DRAWINGS = [
    'bayAndHills',
    'longPier',
    'locomotive',
    'colouredHouses',
    'viewCompass',
    'rockyIsland',
    'islandVillage',
    'birdHide',
    'pavilion',
    'hillsideTemple',
    'templePond',
    'ancestralHall',
    'lanternHall',
    'courtyardHall',
    'gateTower',
    'walledVillage',
    'incenseTemple',
    'studyHall',
    'villageTemple',
    'monastery',
    'residence',
    'saltedChicken',
    'braisedPork',
    'stuffedTofu',
    'steamedDumplings',
    'riceCrackers',
    'driedSeafood',
    'eggRoll',
    'wifeCake',
    'noodleBowl',
    'cuttlefishCake',
    'postcard',
    'ferry',
    'promenade',
    'storybook',
    'boatExhibit',
    'memorialHall',
    'wetland',
    'beehives',
    'strawberries',
    'vegetableFarm',
] as const;
export type GuideDrawing = (typeof GUIDE_DRAWINGS)[number];

const pictureShape = {
    drawing: z.enum(GUIDE_DRAWINGS),
    /** Path of an editor's photograph on the API; it replaces the drawing. */
    photoUrl: z.string().nullable(),
};

/** The heading of the guide. The app shows the item with the lowest `rank`. */
export const storedFeaturedDistrictSchema = defineItem({
    name: text,
    tagline: text,
    introduction: text,
    rank: z.number().int().min(1),
    ...pictureShape,
});
export type StoredFeaturedDistrict = z.infer<typeof storedFeaturedDistrictSchema>;
export type FeaturedDistrict = ServedItem<StoredFeaturedDistrict>;

export const storedAttractionSchema = defineItem({
    list: z.enum(ATTRACTION_LISTS),
    rank: z.number().int().min(1).max(10),
    title: text,
    body: text,
    /** The area or venue, shown under the title. */
    locationName: text.nullable(),
    lat: latitudeSchema,
    lng: longitudeSchema,
    /** Null when it is not known whether a Closed Area Permit is needed. */
    isPermitRequired: z.boolean().nullable(),
    /** Takes effect only when `isPermitRequired` is false; see `isStampSpot`. */
    hasStamp: z.boolean(),
    ...pictureShape,
});
export type StoredAttraction = z.infer<typeof storedAttractionSchema>;
export type Attraction = ServedItem<StoredAttraction>;
