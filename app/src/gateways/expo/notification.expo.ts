import { idSchema, pushDataSchema } from '@waypost/common';
import * as Notifications from 'expo-notifications';
import { z } from 'zod';

import type { Listener, Unsubscribe } from '../../domain/observableValue';
import type {
    LocalNotification,
    NotificationChannelId,
    NotificationGateway,
    NotificationTarget,
} from '../notification.gateway';
import type { PermissionStatus } from '../permission';
import { convertPermission } from './convertPermission';

const { AndroidImportance, SchedulableTriggerInputTypes } = Notifications;

const CHANNEL_IMPORTANCES: Record<NotificationChannelId, Notifications.AndroidImportance> = {
    emergency: AndroidImportance.MAX,
    offTrail: AndroidImportance.MAX,
    weather: AndroidImportance.HIGH,
    tracking: AndroidImportance.HIGH,
    travel: AndroidImportance.HIGH,
    traffic: AndroidImportance.DEFAULT,
};
const CHANNEL_IDS = Object.keys(CHANNEL_IMPORTANCES) as NotificationChannelId[];
const VIBRATION_PATTERN_MS = [0, 600, 200, 600];

/** A local notification carries its target, and a push carries the id of its alert. */
const targetSchema: z.ZodType<NotificationTarget> = z.union([
    z.object({ screen: z.literal('Tracking') }),
    z.object({ screen: z.literal('Record') }),
    z
        .object({ alertId: idSchema })
        .transform(({ alertId }) => ({ screen: 'AlertDetail' as const, alertId })),
]);

export class ExpoNotificationGateway implements NotificationGateway {
    private readonly shownPushKeys = new Set<string>();

    constructor() {
        // Without a handler, a notification is hidden while the app is in the foreground.
        Notifications.setNotificationHandler({
            handleNotification: async ({ request }) => {
                const shouldShow = !this.isRepeatedPush(request.content.data);
                return {
                    shouldShowBanner: shouldShow,
                    shouldShowList: shouldShow,
                    shouldPlaySound: shouldShow,
                    shouldSetBadge: false,
                };
            },
        });
    }

    async configureChannels(channelNames: Record<NotificationChannelId, string>): Promise<void> {
        await Promise.all(
            CHANNEL_IDS.map((channelId) =>
                Notifications.setNotificationChannelAsync(channelId, {
                    name: channelNames[channelId],
                    importance: CHANNEL_IMPORTANCES[channelId],
                    enableVibrate: true,
                    vibrationPattern: VIBRATION_PATTERN_MS,
                }),
            ),
        );
    }

    async listDisabledChannels(): Promise<NotificationChannelId[]> {
        const channels = await Notifications.getNotificationChannelsAsync();
        return CHANNEL_IDS.filter((channelId) =>
            channels.some(
                ({ id, importance }) => id === channelId && importance === AndroidImportance.NONE,
            ),
        );
    }

    /** Android 13 and later report `denied` before the first request, and can still ask. */
    async getPermission(): Promise<PermissionStatus> {
        const status = convertPermission(await Notifications.getPermissionsAsync());
        return status === 'denied' ? 'undetermined' : status;
    }

    async requestPermission(): Promise<PermissionStatus> {
        return convertPermission(await Notifications.requestPermissionsAsync());
    }

    async scheduleNotification({
        id,
        channelId,
        title,
        body,
        target,
        delayMs,
    }: LocalNotification): Promise<void> {
        await Notifications.scheduleNotificationAsync({
            identifier: id,
            content: { title, body, data: target, sound: true, interruptionLevel: 'timeSensitive' },
            // A null trigger would use Android's fallback channel.
            trigger:
                delayMs === undefined
                    ? { channelId }
                    : {
                          type: SchedulableTriggerInputTypes.TIME_INTERVAL,
                          seconds: Math.max(1, Math.round(delayMs / 1000)),
                          channelId,
                      },
        });
    }

    async cancelNotification(id: string): Promise<void> {
        await Notifications.cancelScheduledNotificationAsync(id);
        await Notifications.dismissNotificationAsync(id);
    }

    onOpen(listener: Listener<NotificationTarget>): Unsubscribe {
        const handleResponse = (response: Notifications.NotificationResponse | null): void => {
            const target = targetSchema.safeParse(response?.notification.request.content.data).data;
            // An uncleared response would open its target again when Android recreates the activity.
            Notifications.clearLastNotificationResponse();
            if (target) {
                listener(target);
            }
        };
        handleResponse(Notifications.getLastNotificationResponse());
        const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
        return () => subscription.remove();
    }

    private isRepeatedPush(data: unknown): boolean {
        const pushData = pushDataSchema.safeParse(data).data;
        if (!pushData) {
            return false;
        }
        const pushKey = `${pushData.alertId}:${pushData.version}`;
        const isRepeated = this.shownPushKeys.has(pushKey);
        this.shownPushKeys.add(pushKey);
        return isRepeated;
    }
}
