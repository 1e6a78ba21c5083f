import type { StoredAttraction } from '@waypost/common';

export const ATTRACTIONS: StoredAttraction[] = [];
