import { AboutScreen } from '../../components/Privacy/AboutScreen';
import { LicencesScreen } from '../../components/Privacy/LicencesScreen';
import { PrivacyScreen } from '../../components/Privacy/PrivacyScreen';
import type { FeatureScreens } from '../featureScreens';

export interface PrivacyParamList {
    Privacy: undefined;
    About: undefined;
    Licences: undefined;
}

export const privacyScreens: FeatureScreens<PrivacyParamList> = {
    inTabs: { Privacy: PrivacyScreen, About: AboutScreen, Licences: LicencesScreen },
};
