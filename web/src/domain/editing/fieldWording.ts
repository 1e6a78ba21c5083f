import { PHRASE_LANGUAGE_NAMES, type CollectionName } from '@waypost/common';

import { formatIdentifier } from '../formatText';

export interface FieldWording {
    label?: string;
    hint?: string;
    /** One entry of a list, as in "Add step". */
    entryLabel?: string;
    isMultiline?: boolean;
    /** The collection whose ids this list holds. */
    references?: CollectionName;
}

/** By field name. A field that is not listed gets its name in words as its label. */
const FIELD_WORDING: Record<string, FieldWording> = {
    id: { label: 'Official code', hint: 'It cannot be changed later.' },
    addressText: { label: 'Address' },
    advice: {
        label: 'What to do',
        hint: 'For a traveller who has this article.',
        isMultiline: true,
    },
    arrivalBand: { label: 'Official arrival wait' },
    ascentM: { label: 'Ascent (m)' },
    body: { label: 'Text', isMultiline: true },
    cautions: { label: 'What not to do', entryLabel: 'Caution' },
    channel: { label: 'Contact by' },
    countryCode: { hint: 'Two letters, such as JP.' },
    departureBand: { label: 'Official departure wait' },
    description: { isMultiline: true },
    difficulty: { hint: 'From 1 (easy) to 5 (very difficult).' },
    distanceKm: { label: 'Length (km)' },
    distancePostIds: { label: 'Distance posts' },
    direction: { label: 'Applies when' },
    drawing: { hint: 'Shown in the app when there is no photograph, and on the stamp.' },
    elevationM: { label: 'Elevation (m)' },
    emergencyAdvice: { label: 'When to call 999' },
    estMinutes: { label: 'Walking time (min)' },
    finishName: { label: 'Finish' },
    geometry: { label: 'Shape' },
    hasMetronome: { label: 'Show the CPR metronome' },
    hasStamp: {
        label: 'On the stamp card',
        hint: 'It counts only when “Closed Area Permit needed” is No, so that anyone can finish the card.',
    },
    helplineIds: { label: 'Helplines to offer', references: 'helplines' },
    imageUrls: { label: 'Image addresses', entryLabel: 'Image address' },
    introduction: { isMultiline: true },
    isPermitRequired: { label: 'Closed Area Permit needed' },
    keywords: {
        label: 'Search words',
        hint: 'Other words that travellers may search for. The app does not show them.',
    },
    languageCode: { label: 'Language of the translation' },
    lat: { label: 'Latitude' },
    list: { label: 'Top-10 list' },
    lng: { label: 'Longitude' },
    locationName: { label: 'Area or venue' },
    numbers: { label: 'Emergency numbers', entryLabel: 'Number' },
    path: { label: 'Line' },
    photoUrl: { label: 'Photograph', hint: 'It replaces the drawing in the app.' },
    rank: { label: 'Position in the list', hint: '1 comes first.' },
    relatedTopicIds: { label: 'Related topics', references: 'first-aid' },
    romanization: { label: 'Pronunciation', hint: 'In Latin letters, for another script.' },
    services: { label: 'Services that answer' },
    sourceText: { label: 'Phrase' },
    spaces: { hint: 'The capacity, not the number that is free.' },
    startName: { label: 'Start' },
    steps: { hint: 'The first line of a step is its heading.', isMultiline: true },
    summary: { isMultiline: true },
    tagline: { hint: 'One line under the name.' },
    translation: { hint: 'What the app shows and speaks to a local person.' },
    updatedAt: { label: 'Reported' },
};

const OPTION_LABELS: Record<string, string> = {
    ...PHRASE_LANGUAGE_NAMES,
    activity: 'Activities',
    ae: 'Accident and emergency',
    both: 'Both directions',
    call: 'Phone call',
    cprHands: 'CPR hands',
    cprPosture: 'CPR posture',
    cycle: 'Cycle path',
    export: 'Leaving Hong Kong',
    general: 'All emergencies',
    gopc: 'Family medicine clinic',
    import: 'Entering Hong Kong',
    infantCpr: 'Infant CPR',
    mtb: 'Mountain bike',
    over30: '30 min or more',
    sms: 'SMS',
    under15: 'Under 15 min',
    under30: 'Under 30 min',
};

export function getFieldWording(key: string): FieldWording & { label: string } {
    return { label: formatIdentifier(key), ...FIELD_WORDING[key] };
}

export function getOptionLabel(option: string): string {
    return OPTION_LABELS[option] ?? formatIdentifier(option);
}
