import type { FeatureScreens } from '../featureScreens';

export interface TravelParamList {
    Phrasebook: { languageCode?: string } | undefined;
    Consulates: undefined;
    Destination: { countryCode: string };
    Customs: undefined;
    BorderWaits: undefined;
}

export const travelScreens: FeatureScreens<TravelParamList> = { inTabs: {} };
