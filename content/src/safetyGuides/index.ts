import type { StoredSafetyGuide } from '@waypost/common';

import { assignRanks } from '../assignRanks';
import { DAILY_GUIDES } from './daily';
import { HIKING_GUIDES } from './hiking';
import { SPORT_GUIDES } from './sport';
import { TRAVEL_GUIDES } from './travel';
import { TRAVEL_EMERGENCY_GUIDES } from './travelEmergencies';
import { WEATHER_GUIDES } from './weather';

export const SAFETY_GUIDES: StoredSafetyGuide[] = assignRanks([
    ...DAILY_GUIDES,
    ...WEATHER_GUIDES,
    ...HIKING_GUIDES,
    ...SPORT_GUIDES,
    ...TRAVEL_GUIDES,
    ...TRAVEL_EMERGENCY_GUIDES,
]);
