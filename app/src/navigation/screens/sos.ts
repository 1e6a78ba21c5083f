import { SosScreen } from '../../components/Sos/SosScreen';
import type { FeatureScreens } from '../featureScreens';

export interface SosParamList {
    Sos: undefined;
}

export const sosScreens: FeatureScreens<SosParamList> = { inTabs: { Sos: SosScreen } };
