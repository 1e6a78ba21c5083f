import { EMERGENCY_SERVICES, type StoredEmergencyNumbers } from '@waypost/common';

import { defineText } from '../defineText';
import { ASIA, MIDDLE_EAST } from './asia';
import type { DestinationRow } from './destinationRow';
import { EUROPE } from './europe';
import { AFRICA, AMERICAS, OCEANIA } from './otherRegions';

function convertRow([
    countryCode,
    en,
    zhHant,
    zhHans,
    phonesByService,
]: DestinationRow): StoredEmergencyNumbers {
    return {
        id: countryCode.toLowerCase(),
        countryCode,
        country: defineText(en, zhHant, zhHans),
        numbers: [...new Set(Object.values(phonesByService))].map((phone) => ({
            phone,
            services: EMERGENCY_SERVICES.filter((service) => phonesByService[service] === phone),
        })),
    };
}

/**
 * A model-labelled selection from the emergency number database of the Android Open Source Project
 * (Apache-2.0). `general` marks a number for all services, or one whose label there is incomplete.
 */
export const EMERGENCY_NUMBERS: StoredEmergencyNumbers[] = [
    ...ASIA,
    ...MIDDLE_EAST,
    ...EUROPE,
    ...AFRICA,
    ...AMERICAS,
    ...OCEANIA,
].map(convertRow);
