import { z } from 'zod';

import { dialNumberSchema, idSchema, latitudeSchema, longitudeSchema } from '../fields';
import { defineItem, text, type ServedItem } from './defineItem';

export const FACILITY_TYPES = ['police', 'ae', 'gopc', 'firstAid', 'helpStation'] as const;
export type FacilityType = (typeof FACILITY_TYPES)[number];

export const storedFacilitySchema = defineItem({
    type: z.enum(FACILITY_TYPES),
    name: text,
    address: text.nullable(),
    phone: dialNumberSchema.nullable(),
    lat: latitudeSchema,
    lng: longitudeSchema,
});
export type StoredFacility = z.infer<typeof storedFacilitySchema>;
export type Facility = ServedItem<StoredFacility>;

/** The position of an item in its list, lowest first. */
const rankSchema = z.number().int().min(1);
/** The publishers and pages that an item's facts come from. */
const sourcesSchema = z.array(z.string().trim().min(1));

export const HELPLINE_GROUPS = ['emergency', 'abroad', 'emotional', 'crime', 'government'] as const;
export type HelplineGroup = (typeof HELPLINE_GROUPS)[number];

export const storedHelplineSchema = defineItem({
    name: text,
    phone: dialNumberSchema,
    channel: z.enum(['call', 'sms']),
    note: text.nullable(),
    group: z.enum(HELPLINE_GROUPS),
    rank: rankSchema,
});
export type StoredHelpline = z.infer<typeof storedHelplineSchema>;
export type Helpline = ServedItem<StoredHelpline>;

export const FIRST_AID_GROUPS = ['breathing', 'illness', 'injury', 'outdoor'] as const;
export type FirstAidGroup = (typeof FIRST_AID_GROUPS)[number];

/** The drawings that are bundled with the app. */
export const FIRST_AID_ILLUSTRATIONS = [
    'cprHands',
    'cprPosture',
    'openAirway',
    'childCpr',
    'infantCpr',
    'backBlows',
    'abdominalThrusts',
    'infantBackBlows',
    'infantChestThrusts',
    'recoveryArm',
    'recoveryCheek',
    'recoveryKnee',
    'recoverySide',
    'directPressure',
    'tourniquet',
    'coolBurn',
    'supportLeg',
    'legsRaised',
] as const;
export type FirstAidIllustrationName = (typeof FIRST_AID_ILLUSTRATIONS)[number];

export const storedFirstAidTopicSchema = defineItem({
    title: text,
    /** How to recognise the condition. */
    summary: text,
    /** When to call 999. */
    emergencyAdvice: text,
    /** The first line of a step is its heading; further lines are its detail. */
    steps: z.array(text).min(1),
    /** What not to do. */
    cautions: z.array(text),
    /** `stepNumber` starts at 1. */
    illustrations: z.array(
        z.object({ stepNumber: z.number().int().min(1), name: z.enum(FIRST_AID_ILLUSTRATIONS) }),
    ),
    imageUrls: z.array(z.string()),
    hasMetronome: z.boolean(),
    relatedTopicIds: z.array(idSchema),
    sources: sourcesSchema.min(1),
    group: z.enum(FIRST_AID_GROUPS),
    rank: rankSchema,
});
export type StoredFirstAidTopic = z.infer<typeof storedFirstAidTopicSchema>;
export type FirstAidTopic = ServedItem<StoredFirstAidTopic>;

export const SAFETY_GUIDE_GROUPS = ['daily', 'weather', 'outdoor', 'travel'] as const;
export type SafetyGuideGroup = (typeof SAFETY_GUIDE_GROUPS)[number];

export const storedSafetyGuideSchema = defineItem({
    title: text,
    summary: text,
    sections: z.array(z.object({ heading: text, points: z.array(text).min(1) })).min(1),
    /** The helplines that are offered below the guide. */
    helplineIds: z.array(idSchema),
    sources: sourcesSchema,
    group: z.enum(SAFETY_GUIDE_GROUPS),
    rank: rankSchema,
});
export type StoredSafetyGuide = z.infer<typeof storedSafetyGuideSchema>;
export type SafetyGuide = ServedItem<StoredSafetyGuide>;
