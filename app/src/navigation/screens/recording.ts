import { ActivityMapScreen } from '../../components/Journal/ActivityMapScreen';
import { ActivitySummaryScreen } from '../../components/Journal/ActivitySummaryScreen';
import { JournalScreen } from '../../components/Journal/JournalScreen';
import { RecordScreen } from '../../components/Record/RecordScreen';
import type { FeatureScreens } from '../featureScreens';

export interface RecordingParamList {
    Record: undefined;
    Journal: undefined;
    ActivitySummary: { recordId: string };
    ActivityMap: { recordId: string };
}

export const recordingScreens: FeatureScreens<RecordingParamList> = {
    inTabs: { Journal: JournalScreen },
    fullScreen: {
        Record: RecordScreen,
        ActivitySummary: ActivitySummaryScreen,
        ActivityMap: ActivityMapScreen,
    },
};
