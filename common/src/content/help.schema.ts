import { z } from 'zod';

import { dialNumberSchema, latitudeSchema, longitudeSchema } from '../fields';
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

export const storedHelplineSchema = defineItem({
    name: text,
    phone: dialNumberSchema,
    channel: z.enum(['call', 'sms']),
    note: text.nullable(),
});
export type StoredHelpline = z.infer<typeof storedHelplineSchema>;
export type Helpline = ServedItem<StoredHelpline>;

export const storedFirstAidTopicSchema = defineItem({
    title: text,
    steps: z.array(text).min(1),
    imageUrls: z.array(z.string()),
});
export type StoredFirstAidTopic = z.infer<typeof storedFirstAidTopicSchema>;
export type FirstAidTopic = ServedItem<StoredFirstAidTopic>;

export const storedSafetyGuideSchema = defineItem({
    title: text,
    summary: text,
});
export type StoredSafetyGuide = z.infer<typeof storedSafetyGuideSchema>;
export type SafetyGuide = ServedItem<StoredSafetyGuide>;
