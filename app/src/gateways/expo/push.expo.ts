import {
    pushDataSchema,
    type AlertType,
    type Language,
    type PushData,
    type RegisterDeviceRequest,
} from '@waypost/common';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';

import type { Listener, Unsubscribe } from '../../domain/observableValue';
import type { Gateways } from '../gateways';
import type { PushGateway } from '../push.gateway';

const TIMEOUT_MS = 8000;
const REGISTERED_TOKEN_KEY = 'push.registeredToken';

type PushGatewayDependencies = Pick<Gateways, 'clock' | 'config' | 'http' | 'keyValueStorage'>;

export class ExpoPushGateway implements PushGateway {
    private subscription: { topics: readonly AlertType[]; language: Language } | null = null;
    private token: string | null = null;

    constructor(private readonly dependencies: PushGatewayDependencies) {
        // Fetching the token also calls this listener, so the listener must not fetch it.
        Notifications.addPushTokenListener(({ data }) => {
            if (this.token !== null && data !== this.token) {
                // The next launch registers again if this fails.
                this.sendRegistration(String(data)).catch(() => undefined);
            }
        });
    }

    async register(topics: readonly AlertType[], language: Language): Promise<void> {
        this.subscription = { topics, language };
        await this.sendRegistration(await this.fetchToken());
    }

    async setTopics(topics: readonly AlertType[]): Promise<void> {
        if (!this.subscription) {
            throw new Error('setTopics needs an earlier call of register');
        }
        await this.register(topics, this.subscription.language);
    }

    onMessage(handler: Listener<PushData>): Unsubscribe {
        const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
            const pushData = pushDataSchema.safeParse(request.content.data).data;
            if (pushData) {
                handler(pushData);
            }
        });
        return () => subscription.remove();
    }

    /** The native call never settles while APNs is unreachable. */
    private fetchToken(): Promise<string> {
        return new Promise((resolve, reject) => {
            const cancelTimeout = this.dependencies.clock.setTimer(
                () => reject(new Error(`no device push token within ${TIMEOUT_MS} ms`)),
                TIMEOUT_MS,
            );
            Notifications.getDevicePushTokenAsync()
                .then(({ data }) => resolve(String(data)), reject)
                .finally(cancelTimeout);
        });
    }

    private async sendRegistration(token: string): Promise<void> {
        const { config, http, keyValueStorage } = this.dependencies;
        if (!this.subscription) {
            return;
        }
        this.token = token;
        const registeredToken = await keyValueStorage.getItem(REGISTERED_TOKEN_KEY);
        const registration: RegisterDeviceRequest = {
            token,
            platform: config.platform,
            language: this.subscription.language,
            topics: [...this.subscription.topics],
            previousToken:
                registeredToken && registeredToken !== token ? registeredToken : undefined,
            // An App Store build has no provisioning profile to read the environment from.
            apnsEnvironment:
                config.platform === 'ios'
                    ? ((await getIosPushNotificationServiceEnvironmentAsync()) ?? 'production')
                    : undefined,
        };
        const { status } = await http.sendRequest({
            method: 'PUT',
            url: `${config.apiBaseUrl}/devices`,
            headers: { 'content-type': 'application/json' },
            body: JSON.stringify(registration),
            signal: AbortSignal.timeout(TIMEOUT_MS),
        });
        if (status !== 204) {
            throw new Error(`PUT /devices must answer 204, received ${status}`);
        }
        await keyValueStorage.setItem(REGISTERED_TOKEN_KEY, token);
    }
}
