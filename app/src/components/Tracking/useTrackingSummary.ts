import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../providers/useFormatter';
import { useNow } from '../../providers/useNow';
import {
    getRemainingMinutes,
    getVisibility,
    hasEndedRecently,
    isLocationIssue,
    selectReadinessIssues,
} from '../../reducers/tracking.selectors';
import { useAppSelector } from '../../store/useAppSelector';

export interface TrackingSummary {
    condition: 'off' | 'healthy' | 'needsAttention';
    /** Null unless tracking is on. */
    remainingMinutes: number | null;
    /** The most important fact about tracking now. */
    description: string;
}

/** The state of tracking in one line, for screens other than its own. */
export function useTrackingSummary(): TrackingSummary {
    const { t } = useTranslation('tracking');
    const formatter = useFormatter();
    const nowMs = useNow();
    const trackingState = useAppSelector((state) => state.tracking);
    const locationIssue = useAppSelector(selectReadinessIssues).find(isLocationIssue);
    const { status, session } = trackingState;

    if (!session) {
        const hasExpired = status === 'expired' && hasEndedRecently(trackingState, nowMs);
        return hasExpired || status === 'unavailable'
            ? {
                  condition: 'needsAttention',
                  remainingMinutes: null,
                  description: t(hasExpired ? 'expired.title' : 'unavailable.title'),
              }
            : { condition: 'off', remainingMinutes: null, description: t('intro.title') };
    }

    const visibility = getVisibility(session, nowMs);
    const age = formatter.formatAge(nowMs - (session.lastPositionUploadAtMs ?? nowMs));
    const contactText =
        visibility === 'notYet' ? t('visibility.notYet') : t('contact.received', { age });
    return {
        condition: visibility === 'visible' && !locationIssue ? 'healthy' : 'needsAttention',
        remainingMinutes: getRemainingMinutes(session, nowMs),
        description: locationIssue ? t(`issue.${locationIssue}.title`) : contactText,
    };
}
