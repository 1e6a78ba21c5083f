import { ArCameraScreen } from '../../components/ArCamera/ArCameraScreen';
import { AttractionDetailScreen } from '../../components/Guide/AttractionDetailScreen';
import { AttractionMapScreen } from '../../components/Guide/AttractionMapScreen';
import { DistrictGuideScreen } from '../../components/Guide/DistrictGuideScreen';
import type { FeatureScreens } from '../featureScreens';

export interface GuideParamList {
    DistrictGuide: undefined;
    AttractionDetail: { attractionId: string };
    AttractionMap: { attractionId: string };
    ArCamera: undefined;
}

export const guideScreens: FeatureScreens<GuideParamList> = {
    inTabs: { DistrictGuide: DistrictGuideScreen, AttractionDetail: AttractionDetailScreen },
    fullScreen: { AttractionMap: AttractionMapScreen, ArCamera: ArCameraScreen },
};
