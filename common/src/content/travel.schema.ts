import { z } from 'zod';

import {
    countryCodeSchema,
    dateTimeSchema,
    dialNumberSchema,
    latitudeSchema,
    longitudeSchema,
} from '../fields';
import { defineItem, text, type ServedItem } from './defineItem';

export const WAIT_BANDS = ['under15', 'under30', 'over30', 'maintenance', 'closed'] as const;
export type WaitBand = (typeof WAIT_BANDS)[number];

export const storedConsulateSchema = defineItem({
    countryCode: countryCodeSchema,
    country: text,
    city: text.nullable(),
    name: text,
    phone: dialNumberSchema.nullable(),
    addressText: text.nullable(),
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
});
export type StoredConsulate = z.infer<typeof storedConsulateSchema>;
export type Consulate = ServedItem<StoredConsulate>;

/** `id` is the Immigration Department's code, such as LWS. */
export const storedControlPointSchema = defineItem({
    name: text,
    openingHours: text.nullable(),
    arrivalMinutes: z.number().int().nonnegative().nullable(),
    departureMinutes: z.number().int().nonnegative().nullable(),
    /** The official feed reports a band for residents instead of minutes. */
    arrivalBand: z.enum(WAIT_BANDS).nullable(),
    departureBand: z.enum(WAIT_BANDS).nullable(),
    /** When the waiting times were reported; null if they never were. */
    updatedAt: dateTimeSchema.nullable(),
});
export type StoredControlPoint = z.infer<typeof storedControlPointSchema>;
export type ControlPoint = ServedItem<StoredControlPoint>;
