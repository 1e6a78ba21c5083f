import type { StoredHelpline } from '@waypost/common';

export const HELPLINES: StoredHelpline[] = [];
