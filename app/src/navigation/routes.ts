import type { ComponentType } from 'react';

import { alertsScreens, type AlertsParamList } from './screens/alerts';
import { cyclingScreens, type CyclingParamList } from './screens/cycling';
import { guideScreens, type GuideParamList } from './screens/guide';
import { homeScreens, type HomeParamList } from './screens/home';
import { infoScreens, type InfoParamList } from './screens/info';
import { privacyScreens, type PrivacyParamList } from './screens/privacy';
import { recordingScreens, type RecordingParamList } from './screens/recording';
import { sosScreens, type SosParamList } from './screens/sos';
import { stampsScreens, type StampsParamList } from './screens/stamps';
import { trackingScreens, type TrackingParamList } from './screens/tracking';
import { trailsScreens, type TrailsParamList } from './screens/trails';
import { travelScreens, type TravelParamList } from './screens/travel';

type AppParamList = AlertsParamList &
    CyclingParamList &
    GuideParamList &
    HomeParamList &
    InfoParamList &
    PrivacyParamList &
    RecordingParamList &
    SosParamList &
    StampsParamList &
    TrackingParamList &
    TrailsParamList &
    TravelParamList;

declare global {
    // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
        interface RootParamList extends AppParamList {}
    }
}

const FEATURES = [
    alertsScreens,
    cyclingScreens,
    guideScreens,
    homeScreens,
    infoScreens,
    privacyScreens,
    recordingScreens,
    sosScreens,
    stampsScreens,
    trackingScreens,
    trailsScreens,
    travelScreens,
];

export type ScreenEntry = [routeName: string, component: ComponentType];

export const IN_TAB_SCREENS = FEATURES.flatMap((feature) =>
    Object.entries(feature.inTabs ?? {}),
) as ScreenEntry[];
export const FULL_SCREENS = FEATURES.flatMap((feature) =>
    Object.entries(feature.fullScreen ?? {}),
) as ScreenEntry[];
