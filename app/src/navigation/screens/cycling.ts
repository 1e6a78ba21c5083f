import { CycleRouteDetailScreen } from '../../components/Cycling/CycleRouteDetailScreen';
import { CycleRouteMapScreen } from '../../components/Cycling/CycleRouteMapScreen';
import { CyclingScreen } from '../../components/Cycling/CyclingScreen';
import type { FeatureScreens } from '../featureScreens';

export interface CyclingParamList {
    Cycling: undefined;
    CycleRouteDetail: { routeId: string };
    CycleRouteMap: { routeId: string };
}

export const cyclingScreens: FeatureScreens<CyclingParamList> = {
    inTabs: { Cycling: CyclingScreen },
    fullScreen: { CycleRouteDetail: CycleRouteDetailScreen, CycleRouteMap: CycleRouteMapScreen },
};
