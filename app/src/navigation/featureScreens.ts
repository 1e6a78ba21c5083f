import type { ComponentType } from 'react';

/** The screens of one feature, by route name. */
export interface FeatureScreens<ParamList> {
    /** Screens that open inside the current tab and keep the tab bar. */
    inTabs?: ScreenComponents<ParamList>;
    /** Screens that cover the tab bar. */
    fullScreen?: ScreenComponents<ParamList>;
}

type ScreenComponents<ParamList> = {
    [RouteName in keyof ParamList]?: ComponentType<{ route: { params: ParamList[RouteName] } }>;
};
