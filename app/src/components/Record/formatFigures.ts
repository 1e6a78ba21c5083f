import type { ActivityKind } from '../../domain/recording/activityRecord';
import { padTwoDigits } from '../../services/formatter';
import type { IconName } from '../ui';

export const UNKNOWN_FIGURE = '—';

export const ACTIVITY_ICONS: Record<ActivityKind, IconName> = { hike: 'hiking', ride: 'bike' };

/** "2.41" */
export function formatKilometres(distanceM: number): string {
    return (distanceM / 1000).toFixed(2);
}

/** "0:52:10" */
export function formatDuration(durationS: number): string {
    const totalSeconds = Math.floor(durationS);
    const minutes = Math.floor(totalSeconds / 60) % 60;
    return `${Math.floor(totalSeconds / 3600)}:${padTwoDigits(minutes)}:${padTwoDigits(totalSeconds % 60)}`;
}
