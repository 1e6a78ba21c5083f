import { TrailDetailScreen } from '../../components/Trails/TrailDetailScreen';
import { TrailMapScreen } from '../../components/Trails/TrailMapScreen';
import { TrailSearchScreen } from '../../components/Trails/TrailSearchScreen';
import type { FeatureScreens } from '../featureScreens';

export interface TrailsParamList {
    TrailSearch: undefined;
    TrailDetail: { trailId: string };
    TrailMap: { trailId: string };
}

export const trailsScreens: FeatureScreens<TrailsParamList> = {
    inTabs: { TrailSearch: TrailSearchScreen },
    fullScreen: { TrailDetail: TrailDetailScreen, TrailMap: TrailMapScreen },
};
