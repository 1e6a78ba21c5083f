import type { StoredPhrase } from '@waypost/common';

export const PHRASES: StoredPhrase[] = [];
