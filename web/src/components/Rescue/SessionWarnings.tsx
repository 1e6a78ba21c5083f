import type { RescueSession } from '@waypost/common';
import type { ReactElement } from 'react';

import { formatDateTime, formatDuration } from '../../domain/formatTime';
import type { SessionAges } from '../../domain/rescue';
import { Notice } from '../ui';

interface SessionWarningsProps {
    session: RescueSession;
    ages: SessionAges;
    /** True when the last refresh failed, so that the silence may be the page's own. */
    isOutdated: boolean;
}

export function SessionWarnings({
    session,
    ages,
    isOutdated,
}: SessionWarningsProps): ReactElement | null {
    if (session.state === 'expired') {
        return (
            <Notice tone="warning" title={`Tracking ended ${formatDateTime(session.expiresAt)}`}>
                The hiker chose to keep the route. No newer position will arrive.
            </Notice>
        );
    }
    if (ages.isContactStale) {
        return (
            <Notice tone="danger" title={`No contact for ${formatDuration(ages.contactAgeMs)}`}>
                {isOutdated
                    ? 'This page could not refresh, so the server may have newer positions.'
                    : 'The phone may have no signal or no power. The hiker may have moved since.'}
            </Notice>
        );
    }
    if (ages.isPositionStale) {
        return (
            <Notice tone="warning" title="The phone is in contact but has no new position">
                It may have no GPS reception. The hiker may have moved since.
            </Notice>
        );
    }
    return null;
}
