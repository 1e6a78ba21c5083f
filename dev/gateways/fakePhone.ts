import type { AppConfig } from '../../app/src/gateways/appConfig';
import { createServices, type Services } from '../../app/src/services/createServices';
import { flushPromises } from './clock.fake';
import { createFakeGateways, type FakeGateways } from './createFakeGateways';
import {
    createFakeEnvironment,
    restartFakeEnvironment,
    type FakeEnvironment,
} from './fakeEnvironment';

/** The app's real services on stand-in gateways. Set it up, then call `launch`. */
export class FakePhone {
    environment: FakeEnvironment;
    gateways: FakeGateways;
    services!: Services;

    constructor(
        private readonly config: Partial<AppConfig>,
        startTimeMs: number,
    ) {
        this.environment = createFakeEnvironment(startTimeMs);
        this.gateways = createFakeGateways(this.environment, config);
    }

    /** Does what app/index.ts does, and lets the launch-time requests to stand-in servers finish. */
    async launch(): Promise<void> {
        const services = createServices(this.gateways);
        this.services = services;
        this.gateways.location.setTaskHandler(async (fixes) => {
            await services.initialization;
            await services.locationService.handleTaskFixes(fixes);
        });
        await services.initialization;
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
