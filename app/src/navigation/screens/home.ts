import { InfoScreen } from '../../components/Home/InfoScreen';
import { MoreScreen } from '../../components/Home/MoreScreen';
import { OutdoorScreen } from '../../components/Home/OutdoorScreen';
import { TravelScreen } from '../../components/Home/TravelScreen';
import { SettingsScreen } from '../../components/Settings/SettingsScreen';
import type { FeatureScreens } from '../featureScreens';

export interface HomeParamList {
    Travel: undefined;
    Outdoor: undefined;
    Info: undefined;
    More: undefined;
    Settings: undefined;
}

export const homeScreens: FeatureScreens<HomeParamList> = {
    inTabs: {
        Info: InfoScreen,
        More: MoreScreen,
        Outdoor: OutdoorScreen,
        Travel: TravelScreen,
        Settings: SettingsScreen,
    },
};
