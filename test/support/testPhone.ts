import type { AppConfig } from '../../app/src/gateways/appConfig';
import type { Services } from '../../app/src/services/createServices';
import { flushPromises } from '../../dev/gateways/clock.fake';
import { createFakeGateways, type FakeGateways } from '../../dev/gateways/createFakeGateways';
import {
    createFakeEnvironment,
    restartFakeEnvironment,
    type FakeEnvironment,
} from '../../dev/gateways/fakeEnvironment';
import { startServices } from '../../dev/gateways/startServices';
import { FakeContentServer } from '../../dev/servers/fakeContentServer';

/** 09:00 on Monday 11 January 2027 in Hong Kong. */
export const TEST_START_TIME_MS = Date.parse('2027-01-11T09:00:00+08:00');

/** The app's real services on stand-in gateways. Set it up, then call `launch`. */
export class TestPhone {
    readonly contentServer = new FakeContentServer();
    environment: FakeEnvironment;
    gateways: FakeGateways;
    services!: Services;

    constructor(
        private readonly config: Partial<AppConfig> = {},
        startTimeMs = TEST_START_TIME_MS,
    ) {
        this.environment = createFakeEnvironment(startTimeMs);
        this.environment.servers.push(this.contentServer);
        this.gateways = createFakeGateways(this.environment, config);
    }

    /** Starts the services and lets the launch-time requests to stand-in servers finish. */
    async launch(): Promise<void> {
        this.services = startServices(this.gateways);
        await this.services.initialization;
        await flushPromises();
    }

    /** Kills the process. The disk, permissions, servers and event log remain for `launch`. */
    kill({ relaunchInForeground = true } = {}): void {
        this.environment = restartFakeEnvironment(this.environment, relaunchInForeground);
        this.gateways = createFakeGateways(this.environment, this.config);
    }

    async restart(options?: { relaunchInForeground: boolean }): Promise<void> {
        this.kill(options);
        await this.launch();
    }
}
