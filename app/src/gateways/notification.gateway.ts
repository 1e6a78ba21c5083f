import type { AlertType } from '@waypost/common';

import type { Listener, Unsubscribe } from '../domain/observableValue';
import type { PermissionStatus } from './permission';

export type NotificationChannelId = AlertType | 'tracking' | 'offTrail';

/** What a tap on a notification opens. */
export type NotificationTarget =
    { screen: 'Tracking' } | { screen: 'Record' } | { screen: 'AlertDetail'; alertId: string };

export interface LocalNotification {
    /** A notification replaces the earlier one with the same id. */
    id: string;
    channelId: NotificationChannelId;
    title: string;
    body: string;
    target: NotificationTarget;
    /** Omit to show the notification now. */
    delayMs?: number;
}

export interface NotificationGateway {
    /** Creates or renames the Android channels. Call it before `requestPermission`. */
    configureChannels(channelNames: Record<NotificationChannelId, string>): Promise<void>;
    /** The Android channels that the user has switched off in the system settings. */
    listDisabledChannels(): Promise<NotificationChannelId[]>;
    getPermission(): Promise<PermissionStatus>;
    requestPermission(): Promise<PermissionStatus>;
    scheduleNotification(notification: LocalNotification): Promise<void>;
    /** Cancels the notification if it is pending, and dismisses it if it is showing. */
    cancelNotification(id: string): Promise<void>;
    /** Reports taps, including the one that started the app. */
    onOpen(listener: Listener<NotificationTarget>): Unsubscribe;
}
