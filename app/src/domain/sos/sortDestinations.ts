import type { EmergencyNumbers } from '@waypost/common';

import { normalizeSearchText } from '../search';

const FREQUENT_COUNTRY_CODES = ['CN', 'MO', 'JP', 'TW', 'KR', 'TH', 'SG', 'MY', 'VN', 'GB', 'AU'];

function createSortKey({ countryCode, country }: EmergencyNumbers): string {
    const rank = FREQUENT_COUNTRY_CODES.indexOf(countryCode);
    return rank === -1 ? normalizeSearchText(country) : String(rank).padStart(2, '0');
}

/** Hong Kong residents' frequent destinations first, then the others by name. */
export function sortDestinations(destinations: readonly EmergencyNumbers[]): EmergencyNumbers[] {
    return destinations
        .map((destination) => ({ destination, sortKey: createSortKey(destination) }))
        .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
        .map(({ destination }) => destination);
}
