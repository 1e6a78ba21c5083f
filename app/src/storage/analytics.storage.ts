import { dailyCountSchema, type DailyCount } from '@waypost/common';
import { z } from 'zod';

import type { StoredValueFormat } from './storedValue';

export const UNSENT_COUNTS_FORMAT: StoredValueFormat<DailyCount[]> = {
    key: 'analytics',
    schema: z.array(dailyCountSchema),
};
