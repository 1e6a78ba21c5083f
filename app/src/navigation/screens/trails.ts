import type { FeatureScreens } from '../featureScreens';

export interface TrailsParamList {
    TrailSearch: undefined;
    TrailDetail: { trailId: string };
}

export const trailsScreens: FeatureScreens<TrailsParamList> = { inTabs: {} };
