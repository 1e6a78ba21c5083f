import type { LinkingGateway } from '../../app/src/gateways/linking.gateway';
import type { FakeEnvironment } from './fakeEnvironment';
import type { FakeEventKind } from './fakeEventLog';

const EVENT_KINDS_BY_SCHEME: Record<string, FakeEventKind> = { tel: 'call', sms: 'sms' };

export class FakeLinkingGateway implements LinkingGateway {
    /** False simulates a device with no dialer, messages or maps app. */
    canOpenUrls = true;

    constructor(private readonly environment: FakeEnvironment) {}

    async openUrl(url: string): Promise<boolean> {
        if (this.canOpenUrls) {
            const [scheme = ''] = url.split(':');
            this.environment.eventLog.addEvent(EVENT_KINDS_BY_SCHEME[scheme] ?? 'link', url);
        }
        return this.canOpenUrls;
    }

    async openSettings(): Promise<void> {
        this.environment.eventLog.addEvent('link', 'app-settings:');
    }
}
