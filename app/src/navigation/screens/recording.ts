import type { FeatureScreens } from '../featureScreens';

export interface RecordingParamList {
    Record: undefined;
    Journal: undefined;
    ActivitySummary: { recordId: string };
}

export const recordingScreens: FeatureScreens<RecordingParamList> = { inTabs: {} };
