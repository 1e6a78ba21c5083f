import type { EmergencyService } from '@waypost/common';

export type DestinationRow = [
    countryCode: string,
    en: string,
    zhHant: string,
    zhHans: string,
    phonesByService: Partial<Record<EmergencyService, string>>,
];
