import type { StoredAttraction } from '@waypost/common';

import { ACTIVITIES } from './activities';
import { CULTURE } from './culture';
import { FOOD } from './food';
import { SIGHTS } from './sights';

/**
 * The selection, its order and `isPermitRequired` are model-labelled. Coordinates are from the
 * Lands Department's iGeoCom and iG1000 data sets.
 */
export const ATTRACTIONS: StoredAttraction[] = [...SIGHTS, ...FOOD, ...CULTURE, ...ACTIVITIES];
