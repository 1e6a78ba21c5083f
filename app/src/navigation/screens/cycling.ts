import type { FeatureScreens } from '../featureScreens';

export interface CyclingParamList {
    Cycling: undefined;
    CycleRouteDetail: { routeId: string };
}

export const cyclingScreens: FeatureScreens<CyclingParamList> = { inTabs: {} };
