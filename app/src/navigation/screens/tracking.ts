import { TrackingScreen } from '../../components/Tracking/TrackingScreen';
import type { FeatureScreens } from '../featureScreens';

export interface TrackingParamList {
    Tracking: undefined;
}

export const trackingScreens: FeatureScreens<TrackingParamList> = {
    inTabs: { Tracking: TrackingScreen },
};
