import type { Alert, AlertType, Language, PushData } from '@waypost/common';

import { Emitter, type Listener, type Unsubscribe } from '../../app/src/domain/observableValue';
import type { PushGateway } from '../../app/src/gateways/push.gateway';
import type { FakeEnvironment } from './fakeEnvironment';
import type { FakeNotificationGateway } from './notification.fake';

export type ScriptedAlert = Pick<Alert, 'id' | 'version' | 'type' | 'title' | 'body'>;

export class FakePushGateway implements PushGateway {
    registration: { topics: readonly AlertType[]; language: Language } | null = null;
    private readonly messages = new Emitter<PushData>();

    constructor(
        private readonly environment: FakeEnvironment,
        private readonly notifications: FakeNotificationGateway,
    ) {}

    async register(topics: readonly AlertType[], language: Language): Promise<void> {
        const { mode } = this.environment.network;
        if (mode !== 'online') {
            throw new Error(`push registration needs network mode online, received ${mode}`);
        }
        this.registration = { topics, language };
    }

    async setTopics(topics: readonly AlertType[]): Promise<void> {
        if (!this.registration) {
            throw new Error('setTopics needs an earlier call of register');
        }
        await this.register(topics, this.registration.language);
    }

    onMessage(handler: Listener<PushData>): Unsubscribe {
        return this.messages.subscribe(handler);
    }

    /** Delivers `alert` if its topic is subscribed. A repeated version replaces itself silently. */
    emitAlert({ id, version, type, title, body }: ScriptedAlert): void {
        if (!this.registration?.topics.includes(type)) {
            return;
        }
        const notificationId = `${id}:${version}`;
        if (!this.notifications.shownNotifications.some((shown) => shown.id === notificationId)) {
            void this.notifications.scheduleNotification({
                id: notificationId,
                channelId: type,
                title,
                body,
                target: { screen: 'AlertDetail', alertId: id },
            });
        }
        this.messages.emit({ alertId: id, version });
    }
}
