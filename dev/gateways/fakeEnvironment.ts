import type { HttpRequest, HttpResponse } from '../../app/src/gateways/http.gateway';
import { FakeClockGateway } from './clock.fake';
import { FakeDisk } from './fakeDisk';
import { FakeEventLog } from './fakeEventLog';
import { FakePermissions } from './fakePermissions';
import { FakeLifecycleGateway } from './lifecycle.fake';
import { FakeNetworkGateway } from './network.fake';

/** Resolves null for a request that another server should answer. */
export interface FakeServer {
    handleRequest(request: HttpRequest): Promise<HttpResponse | null>;
}

/** What the stand-ins of one app process share. */
export interface FakeEnvironment {
    clock: FakeClockGateway;
    disk: FakeDisk;
    eventLog: FakeEventLog;
    lifecycle: FakeLifecycleGateway;
    network: FakeNetworkGateway;
    permissions: FakePermissions;
    /** Asked in order for each request. */
    servers: FakeServer[];
    /** Once true, this process's storage calls never settle, as if it had been killed. */
    isKilled: boolean;
}

export function createFakeEnvironment(startTimeMs: number): FakeEnvironment {
    return {
        clock: new FakeClockGateway(startTimeMs),
        disk: new FakeDisk(),
        eventLog: new FakeEventLog(),
        lifecycle: new FakeLifecycleGateway(true),
        network: new FakeNetworkGateway('online'),
        permissions: new FakePermissions(),
        servers: [],
        isKilled: false,
    };
}

/** Kills the process of `environment` and returns that of the next launch on the same phone. */
export function restartFakeEnvironment(
    environment: FakeEnvironment,
    isInForeground = true,
): FakeEnvironment {
    environment.isKilled = true;
    return {
        ...environment,
        clock: new FakeClockGateway(environment.clock.getTimeMs()),
        lifecycle: new FakeLifecycleGateway(isInForeground),
        network: new FakeNetworkGateway(environment.network.mode),
        isKilled: false,
    };
}
