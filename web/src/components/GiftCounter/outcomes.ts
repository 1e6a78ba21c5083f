import { mdiCheckBold, mdiCloseThick, mdiHistory } from '@mdi/js';
import type { RedemptionResult } from '@waypost/common';

import type { Tone } from '../ui/Icon';

interface Appearance {
    title: string;
    instruction: string;
    icon: string;
    tone: Tone;
}

export const OUTCOMES: Record<RedemptionResult['outcome'], Appearance> = {
    redeemed: {
        title: 'Redeemed now',
        instruction: 'Hand over the gift.',
        icon: mdiCheckBold,
        tone: 'success',
    },
    alreadyRedeemed: {
        title: 'Already redeemed',
        instruction: 'Each code is good for one gift.',
        icon: mdiHistory,
        tone: 'warning',
    },
    unknown: {
        title: 'Unknown code',
        instruction: 'Scan again, or type the 8 characters under the QR code.',
        icon: mdiCloseThick,
        tone: 'danger',
    },
};
