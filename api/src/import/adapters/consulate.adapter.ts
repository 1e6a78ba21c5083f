import type { LocalizedText, StoredConsulate } from '@waypost/common';

import { convertToSimplified } from '../../content/simplifiedChinese';
import { CITY_NAMES } from '../cityNames';
import { getCountryName } from '../countryNames';
import { quoteValue } from '../importError';
import { normalizeName, type SourceRecord } from '../sourceRecord';
import type { CollectionAdapter } from './collectionAdapter';

const MISSION_NAME = /^Chinese (Embassy|Consulate-General|Consulate) in ([^(),]+)$/i;
const MISSION_KINDS: Record<string, string> = {
    embassy: '大使館',
    'consulate-general': '總領事館',
    consulate: '領事館',
};

function translateCity(city: LocalizedText | null): LocalizedText | null {
    return city?.en && !city['zh-Hant']
        ? { ...CITY_NAMES.get(normalizeName(city.en)), ...city }
        : city;
}

/** Translates only the plain pattern, and a consulate only if its name states its own city. */
function translateMissionName({ name, country, city }: StoredConsulate): LocalizedText {
    const [, kind = '', placeName] = MISSION_NAME.exec(name.en ?? '') ?? [];
    const suffix = MISSION_KINDS[kind.toLowerCase()];
    const ownCity = city?.en === placeName ? city : null;
    const locationName = kind.toLowerCase() === 'embassy' ? country : ownCity;
    if (!suffix || !locationName?.['zh-Hant'] || name['zh-Hant'] || name['zh-Hans']) {
        return name;
    }
    // Place names can differ in more than their characters, such as 澳洲 and 澳大利亚.
    const simplifiedLocationName = locationName['zh-Hans'] ?? locationName['zh-Hant'];
    return {
        ...name,
        'zh-Hant': `中國駐${locationName['zh-Hant']}${suffix}`,
        'zh-Hans': convertToSimplified(`中國駐${simplifiedLocationName}${suffix}`),
    };
}

/** Spreadsheets drop the plus sign, and the remaining digits would dial a wrong number. */
function assertInternationalNumber(phone: string | null, record: SourceRecord): void {
    if (phone !== null && !phone.startsWith('+')) {
        throw record.createError(
            'phone',
            `must start with + and the country code, received ${quoteValue(phone)}; in a spreadsheet, format the column as text`,
        );
    }
}

export const consulateAdapter: CollectionAdapter = {
    adaptInput: (input, record) => {
        const countryName = getCountryName(String(input.countryCode));
        if (!countryName && !input.country) {
            throw record.createError(
                'country_code',
                `must be a two-letter ISO 3166 code, received ${quoteValue(input.countryCode)}`,
            );
        }
        return [{ ...input, country: { ...countryName, ...(input.country as object) } }];
    },
    finalizeDraft: (draft, record) => {
        const consulate = draft as StoredConsulate;
        assertInternationalNumber(consulate.phone, record);
        const city = translateCity(consulate.city);
        return { ...consulate, city, name: translateMissionName({ ...consulate, city }) };
    },
};
