import type { ActivityKind, ActivityRoute } from '../domain/recording/activityRecord';
import type { RecordingStatus } from '../services/recording/recordingSession';
import type { RootState } from './root.reducer';

// These values stay the same from fix to fix, so their subscribers do not re-render.

export function selectRecordingStatus({ recording }: RootState): RecordingStatus | null {
    return recording.activity?.status ?? null;
}

export function selectRecordingKind({ recording }: RootState): ActivityKind | null {
    return recording.activity?.kind ?? null;
}

export function selectRecordingRoute({ recording }: RootState): ActivityRoute | null {
    return recording.activity?.route ?? null;
}
