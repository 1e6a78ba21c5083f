import type { FeatureScreens } from '../featureScreens';

export interface StampsParamList {
    StampCard: undefined;
}

export const stampsScreens: FeatureScreens<StampsParamList> = { inTabs: {} };
