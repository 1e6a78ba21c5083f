import type { FeatureScreens } from '../featureScreens';

export interface InfoParamList {
    FirstAid: undefined;
    FirstAidTopic: { topicId: string };
    SafetyGuides: undefined;
    Helplines: undefined;
    NearbyHelp: undefined;
    Weather: undefined;
}

export const infoScreens: FeatureScreens<InfoParamList> = { inTabs: {} };
