import type { WaitBand } from '@waypost/common';
import { z } from 'zod';

import { FeedFormatError, parseJsonFeed } from './parseJsonFeed';

export interface BorderWait {
    /** The Immigration Department's code of the control point, such as LWS. */
    id: string;
    arrivalBand: WaitBand | null;
    departureBand: WaitBand | null;
}

const BANDS_BY_CODE: Record<number, WaitBand> = {
    0: 'under15',
    1: 'under30',
    2: 'over30',
    4: 'maintenance',
    99: 'closed',
};

const queuesSchema = z.record(z.string(), z.object({ arrQueue: z.int(), depQueue: z.int() }));

/** Parses the Immigration Department's waiting times for residents. An unknown code is null. */
export function parseBorderWaits(text: string): BorderWait[] {
    const waits = Object.entries(parseJsonFeed(text, queuesSchema)).map(([id, queues]) => ({
        id,
        arrivalBand: BANDS_BY_CODE[queues.arrQueue] ?? null,
        departureBand: BANDS_BY_CODE[queues.depQueue] ?? null,
    }));
    if (waits.length === 0) {
        throw new FeedFormatError('document lists no control point');
    }
    return waits;
}
