import type { AlertType, Language } from '@waypost/common';
import { Mutex } from 'async-mutex';
import type { i18n as I18n } from 'i18next';

import { ObservableValue } from '../../domain/observableValue';
import type { Gateways } from '../../gateways/gateways';
import type { NotificationChannelId } from '../../gateways/notification.gateway';
import type { PermissionStatus } from '../../gateways/permission';
import type { AlertService } from '../alerts/alert.service';
import type { SettingsService } from '../settings.service';

export interface PushState {
    /** Null until it has been read. */
    permission: PermissionStatus | null;
    disabledChannelIds: NotificationChannelId[];
    /** Whether the API lacks the current topics because the last attempt failed. */
    hasRegistrationFailed: boolean;
}

type PushDependencies = Pick<Gateways, 'lifecycle' | 'network' | 'notifications' | 'push'> & {
    alerts: AlertService;
    i18n: I18n;
    settings: SettingsService;
};

/** Keeps the API's record of this phone equal to the user's topics and language. */
export class PushService {
    readonly state = new ObservableValue<PushState>({
        permission: null,
        disabledChannelIds: [],
        hasRegistrationFailed: false,
    });
    private readonly mutex = new Mutex();
    /** What the API accepted during this launch. */
    private registration: { topics: AlertType[]; language: Language } | null = null;

    constructor(private readonly dependencies: PushDependencies) {}

    async initialize(): Promise<void> {
        const { alerts, lifecycle, network, push, settings } = this.dependencies;
        push.onMessage(() => void alerts.refresh());
        settings.onLanguageChange(() => this.configureChannels().catch(console.error));
        // Settings are applied again on each foreground change, so this covers foreground entry.
        settings.state.subscribe(() => this.synchronize().catch(console.error));
        network.onReconnect(() => this.synchronize().catch(console.error));
        await this.configureChannels();
        if (lifecycle.isInForeground()) {
            this.synchronize().catch(console.error);
        }
    }

    async requestPermission(): Promise<void> {
        this.state.update({
            permission: await this.dependencies.notifications.requestPermission(),
        });
        await this.synchronize();
    }

    /** Reads the system permission, and registers if the API's record is out of date. */
    async synchronize(): Promise<void> {
        const { notifications } = this.dependencies;
        const permission = await notifications.getPermission();
        this.state.update({
            permission,
            disabledChannelIds: await notifications.listDisabledChannels(),
        });
        if (permission === 'granted') {
            await this.mutex.runExclusive(() => this.register());
        }
    }

    private async register(): Promise<void> {
        const { push, settings } = this.dependencies;
        const { language, notificationTopics } = settings.state.get();
        const topics = [...new Set<AlertType>([...notificationTopics, 'emergency'])].sort();
        try {
            if (this.registration?.language !== language) {
                await push.register(topics, language);
            } else if (this.registration.topics.join() !== topics.join()) {
                await push.setTopics(topics);
            }
            this.registration = { topics, language };
        } catch {
            this.registration = null;
        }
        this.state.update({ hasRegistrationFailed: this.registration === null });
    }

    private configureChannels(): Promise<void> {
        const t = this.dependencies.i18n.getFixedT(null, 'settings');
        return this.dependencies.notifications.configureChannels({
            emergency: t('topic.emergency'),
            weather: t('topic.weather'),
            travel: t('topic.travel'),
            traffic: t('topic.traffic'),
            tracking: t('channel.tracking'),
            offTrail: t('channel.offTrail'),
        });
    }
}
