import type { StoredSafetyGuide } from '@waypost/common';

export const SAFETY_GUIDES: StoredSafetyGuide[] = [];
