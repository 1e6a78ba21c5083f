import type { StoredEmergencyNumbers } from '@waypost/common';

export const EMERGENCY_NUMBERS: StoredEmergencyNumbers[] = [];
