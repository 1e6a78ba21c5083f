import type { Attraction } from '@waypost/common';
import { useState } from 'react';

import { useGateways, useServices } from '../../providers/ServicesProvider';
import type { CollectResult } from '../../services/stamps/stamp.service';

export interface StampCollector {
    attempt: { spotId: string; status: CollectResult | 'pending' } | null;
    collectStamp: (spot: Attraction) => Promise<void>;
    clearAttempt: () => void;
}

export function useStampCollector(): StampCollector {
    const { stamps } = useServices();
    const { haptics } = useGateways();
    const [attempt, setAttempt] = useState<StampCollector['attempt']>(null);

    async function collectStamp(spot: Attraction): Promise<void> {
        setAttempt({ spotId: spot.id, status: 'pending' });
        const status = await stamps.collectStamp(spot);
        haptics.vibrate(status === 'collected' ? 'success' : 'warning');
        setAttempt({ spotId: spot.id, status });
    }

    return { attempt, collectStamp, clearAttempt: () => setAttempt(null) };
}
