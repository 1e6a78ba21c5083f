import type { FeatureScreens } from '../featureScreens';

export interface PrivacyParamList {
    Privacy: undefined;
    About: undefined;
}

export const privacyScreens: FeatureScreens<PrivacyParamList> = { inTabs: {} };
