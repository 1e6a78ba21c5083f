import { Emitter, type Listener, type Unsubscribe } from '../../app/src/domain/observableValue';
import type { CancelTimer } from '../../app/src/gateways/clock.gateway';
import type {
    LocalNotification,
    NotificationChannelId,
    NotificationGateway,
    NotificationTarget,
} from '../../app/src/gateways/notification.gateway';
import type { PermissionStatus } from '../../app/src/gateways/permission';
import type { FakeEnvironment } from './fakeEnvironment';

export class FakeNotificationGateway implements NotificationGateway {
    /** Every notification that the user was shown, in order. */
    readonly shownNotifications: LocalNotification[] = [];
    readonly pendingNotifications = new Map<string, CancelTimer>();
    channelNames: Partial<Record<NotificationChannelId, string>> = {};
    disabledChannelIds: NotificationChannelId[] = [];
    /** The target of the tap that started the app. */
    launchTarget: NotificationTarget | null = null;
    private readonly taps = new Emitter<NotificationTarget>();

    constructor(private readonly environment: FakeEnvironment) {}

    async configureChannels(channelNames: Record<NotificationChannelId, string>): Promise<void> {
        this.channelNames = channelNames;
    }

    async listDisabledChannels(): Promise<NotificationChannelId[]> {
        return this.disabledChannelIds;
    }

    async getPermission(): Promise<PermissionStatus> {
        return this.environment.permissions.getStatus('notifications');
    }

    async requestPermission(): Promise<PermissionStatus> {
        return this.environment.permissions.requestPermission('notifications');
    }

    async scheduleNotification(notification: LocalNotification): Promise<void> {
        void this.cancelNotification(notification.id);
        if (notification.delayMs === undefined) {
            this.showNotification(notification);
            return;
        }
        const cancelTimer = this.environment.clock.setTimer(() => {
            this.pendingNotifications.delete(notification.id);
            this.showNotification(notification);
        }, notification.delayMs);
        this.pendingNotifications.set(notification.id, cancelTimer);
    }

    async cancelNotification(id: string): Promise<void> {
        this.pendingNotifications.get(id)?.();
        this.pendingNotifications.delete(id);
    }

    onOpen(listener: Listener<NotificationTarget>): Unsubscribe {
        if (this.launchTarget) {
            listener(this.launchTarget);
            this.launchTarget = null;
        }
        return this.taps.subscribe(listener);
    }

    tapLastNotification(): void {
        const notification = this.shownNotifications.at(-1);
        if (notification) {
            this.taps.emit(notification.target);
        }
    }

    private showNotification(notification: LocalNotification): void {
        if (this.environment.permissions.getStatus('notifications') === 'granted') {
            this.shownNotifications.push(notification);
            this.environment.eventLog.addEvent(
                'notification',
                `${notification.title}: ${notification.body}`,
            );
        }
    }
}
