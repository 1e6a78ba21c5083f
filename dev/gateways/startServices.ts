import { createServices, type Services } from '../../app/src/services/createServices';
import type { FakeGateways } from './createFakeGateways';

/** Does on stand-ins what app/index.ts does on a phone. */
export function startServices(gateways: FakeGateways): Services {
    const services = createServices(gateways);
    gateways.location.setTaskHandler(async (fixes) => {
        await services.initialization;
        await services.locationService.handleTaskFixes(fixes);
    });
    return services;
}
