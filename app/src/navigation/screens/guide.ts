import type { FeatureScreens } from '../featureScreens';

export interface GuideParamList {
    DistrictGuide: undefined;
    ArCamera: undefined;
}

export const guideScreens: FeatureScreens<GuideParamList> = { inTabs: {} };
