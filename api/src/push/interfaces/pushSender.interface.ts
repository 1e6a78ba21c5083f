import type { AlertType, NotificationText, PushData, RegisterDeviceRequest } from '@waypost/common';

export const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];
export type ApnsEnvironment = NonNullable<RegisterDeviceRequest['apnsEnvironment']>;

export interface PushTarget {
    token: string;
    apnsEnvironment: ApnsEnvironment;
}

export interface PushMessage extends NotificationText {
    type: AlertType;
    data: PushData;
    /** The phone shows one notification per `collapseId`, however often it is delivered. */
    collapseId: string;
    /** The platform discards the message if the device is still offline at this time. */
    expiresAtMs: number;
}

export type PushResult =
    | { status: 'sent' }
    | { status: 'unregistered' }
    | { status: 'rejected'; reason: string }
    | { status: 'retryable'; reason: string; retryAfterMs?: number };

export interface PushSender {
    /** Resolves with the outcome. A rejection, such as a connection error, counts as retryable. */
    sendNotification(target: PushTarget, message: PushMessage): Promise<PushResult>;
    close(): void;
}
