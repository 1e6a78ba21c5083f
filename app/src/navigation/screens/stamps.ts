import { StampCardScreen } from '../../components/Stamps/StampCardScreen';
import type { FeatureScreens } from '../featureScreens';

export interface StampsParamList {
    StampCard: undefined;
}

export const stampsScreens: FeatureScreens<StampsParamList> = {
    inTabs: { StampCard: StampCardScreen },
};
