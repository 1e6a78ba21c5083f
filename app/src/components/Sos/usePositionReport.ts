import { useEffect } from 'react';

import { createPositionReport, type PositionReport } from '../../domain/sos/positionReport';
import { useServices } from '../../providers/ServicesProvider';
import { useCollection } from '../../providers/useCollection';
import { useNow } from '../../providers/useNow';
import { useLocation } from '../Location/useLocation';

export interface PositionStatus {
    canLocate: boolean;
    report: PositionReport | null;
    /** True when the report names a post from the sample content. */
    hasSamplePost: boolean;
}

export function usePositionReport(): PositionStatus {
    const { locationService } = useServices();
    const { canLocate, fix } = useLocation();
    const posts = useCollection('distance-posts');
    const nowMs = useNow();
    const isSearching = canLocate && !fix;

    useEffect(() => {
        if (isSearching) {
            // A timeout of 0 gives the system's last known fix while the receiver searches.
            void locationService.getCurrentFix(0);
        }
    }, [isSearching, locationService]);

    const report = fix && createPositionReport(fix, posts.items, nowMs);
    return { canLocate, report, hasSamplePost: Boolean(report?.post && posts.data?.isSample) };
}
