import type { GuideDrawing } from '@waypost/common';

import type { Shape } from '../kit';
import { ACTIVITY_DRAWINGS } from './activities';
import { CULTURE_DRAWINGS } from './culture';
import { FOOD_DRAWINGS } from './food';
import { SIGHT_DRAWINGS } from './sights';

export const DRAWINGS: Record<GuideDrawing, () => Shape> = {
    ...SIGHT_DRAWINGS,
    ...FOOD_DRAWINGS,
    ...CULTURE_DRAWINGS,
    ...ACTIVITY_DRAWINGS,
};
