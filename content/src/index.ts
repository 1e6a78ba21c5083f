import type { CollectionName, StoredItemOf } from '@waypost/common';

import { ATTRACTIONS } from './attractions';
import { FEATURED_DISTRICTS } from './attractions/featuredDistricts';
import { CONTROL_POINTS } from './controlPoints';
import { CUSTOMS_ARTICLES } from './customs';
import { EMERGENCY_NUMBERS } from './emergencyNumbers';
import { FIRST_AID_TOPICS } from './firstAid';
import { HELPLINES } from './helplines';
import { PHRASES } from './phrases';
import { SAFETY_GUIDES } from './safetyGuides';

/**
 * Waypost's own content: the phone's initial cache and the server's initial rows. Each entry is a
 * function so that Metro's inline requires evaluate a collection only when it is read.
 */
export const BUNDLED_CONTENT: { [Name in CollectionName]?: () => StoredItemOf<Name>[] } = {
    attractions: () => ATTRACTIONS,
    'control-points': () => CONTROL_POINTS,
    customs: () => CUSTOMS_ARTICLES,
    'emergency-numbers': () => EMERGENCY_NUMBERS,
    'featured-districts': () => FEATURED_DISTRICTS,
    'first-aid': () => FIRST_AID_TOPICS,
    helplines: () => HELPLINES,
    phrases: () => PHRASES,
    'safety-guides': () => SAFETY_GUIDES,
};
