import type { StoredSafetyGuide } from '@waypost/common';

export type UnrankedGuide = Omit<StoredSafetyGuide, 'rank'>;
