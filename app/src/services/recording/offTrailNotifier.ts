import type { i18n as I18n } from 'i18next';

import type { ActivityKind } from '../../domain/recording/activityRecord';
import type { RouteOffset } from '../../domain/recording/routeGuide';
import type { Gateways } from '../../gateways/gateways';
import type { Formatter } from '../formatter';

const NOTIFICATION_ID = 'offTrail';

interface TextDependencies {
    i18n: I18n;
    formatter: Formatter;
}
export type NotifierDependencies = Pick<Gateways, 'haptics' | 'notifications'> & TextDependencies;

/** The text of both the notification and the banner. */
export function describeOffTrail(
    { i18n, formatter }: TextDependencies,
    kind: ActivityKind,
    { distanceM, bearingDegrees }: RouteOffset,
): { title: string; body: string } {
    return {
        title: i18n.t(`recording:offTrail.title.${kind}`, {
            distance: formatter.formatDistance(distanceM),
        }),
        body: i18n.t(`recording:offTrail.body.${kind}`, {
            direction: formatter.formatDirection(bearingDegrees),
        }),
    };
}

/** Never rejects: a notification that fails must not stop the recording. */
export class OffTrailNotifier {
    constructor(private readonly dependencies: NotifierDependencies) {}

    async showWarning(kind: ActivityKind, offset: RouteOffset): Promise<void> {
        const { haptics, notifications } = this.dependencies;
        haptics.vibrate('warning');
        await notifications
            .scheduleNotification({
                id: NOTIFICATION_ID,
                channelId: 'offTrail',
                ...describeOffTrail(this.dependencies, kind, offset),
                target: { screen: 'Record' },
            })
            .catch(console.error);
    }

    async dismissWarning(): Promise<void> {
        await this.dependencies.notifications
            .cancelNotification(NOTIFICATION_ID)
            .catch(console.error);
    }
}
