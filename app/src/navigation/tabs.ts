import type { IconName } from '../components/ui';

/** Each tab is named after the route that it opens on. */
export const TABS = [
    { homeRouteName: 'Travel', icon: 'airplane' },
    { homeRouteName: 'Outdoor', icon: 'hiking' },
    { homeRouteName: 'Sos', icon: 'lifebuoy' },
    { homeRouteName: 'Info', icon: 'information-outline' },
    { homeRouteName: 'More', icon: 'dots-horizontal' },
] as const satisfies readonly {
    homeRouteName: keyof ReactNavigation.RootParamList;
    icon: IconName;
}[];
