import { useEffect, useMemo, useState } from 'react';

import {
    splitSegments,
    type ActivityTrack,
    type TrackSegment,
} from '../../domain/recording/activityRecord';
import { useServices } from '../../providers/ServicesProvider';
import type { JournalState } from '../../services/journal/journal.service';
import { useAppSelector } from '../../store/useAppSelector';

export function useJournal(): JournalState {
    const { journal } = useServices();
    useEffect(() => void journal.loadSummaries(), [journal]);
    return useAppSelector((state) => state.journal);
}

export interface LoadedTrack {
    status: 'loading' | 'ready' | 'unreadable';
    track: ActivityTrack | null;
    segments: TrackSegment[] | null;
}

export function useTrack(recordId: string): LoadedTrack {
    const { journal } = useServices();
    const [result, setResult] = useState<{ recordId: string; track: ActivityTrack | null }>();
    useEffect(() => {
        void journal
            .readTrack(recordId)
            .catch(() => null)
            .then((track) => setResult({ recordId, track }));
    }, [journal, recordId]);

    return useMemo(() => {
        if (result?.recordId !== recordId) {
            return { status: 'loading', track: null, segments: null };
        }
        const { track } = result;
        return {
            status: track ? 'ready' : 'unreadable',
            track,
            segments: track && splitSegments(track),
        };
    }, [result, recordId]);
}
