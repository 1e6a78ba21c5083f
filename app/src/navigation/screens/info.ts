import { FirstAidScreen } from '../../components/FirstAid/FirstAidScreen';
import { FirstAidTopicScreen } from '../../components/FirstAid/FirstAidTopicScreen';
import { HelplinesScreen } from '../../components/Helplines/HelplinesScreen';
import { NearbyHelpScreen } from '../../components/NearbyHelp/NearbyHelpScreen';
import { SafetyGuideScreen } from '../../components/SafetyGuides/SafetyGuideScreen';
import { SafetyGuidesScreen } from '../../components/SafetyGuides/SafetyGuidesScreen';
import { WeatherScreen } from '../../components/Weather/WeatherScreen';
import type { FeatureScreens } from '../featureScreens';

export interface InfoParamList {
    FirstAid: undefined;
    FirstAidTopic: { topicId: string };
    SafetyGuides: undefined;
    SafetyGuide: { guideId: string };
    Helplines: undefined;
    NearbyHelp: undefined;
    Weather: undefined;
}

export const infoScreens: FeatureScreens<InfoParamList> = {
    inTabs: {
        FirstAid: FirstAidScreen,
        Helplines: HelplinesScreen,
        NearbyHelp: NearbyHelpScreen,
        SafetyGuide: SafetyGuideScreen,
        SafetyGuides: SafetyGuidesScreen,
        Weather: WeatherScreen,
    },
    fullScreen: { FirstAidTopic: FirstAidTopicScreen },
};
