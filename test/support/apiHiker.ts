import { SECOND_MS } from '../../app/src/domain/time';
import { ExpoHttpGateway } from '../../app/src/gateways/expo/http.expo';
import type { HttpRequest } from '../../app/src/gateways/http.gateway';
import { waitUntil } from '../../dev/api/waitUntil';
import type { FixFields } from '../../dev/gateways/location.fake';
import { TRAILHEAD } from '../fixtures/tracking';
import { TrackingClient } from '../fixtures/trackingClient';
import type { TestApi } from './testApi';
import { TestPhone } from './testPhone';

/**
 * The app's tracking service against the real API. The phone's timers never fire, as on a locked
 * Android phone, so no timeout interrupts a real request.
 */
export class ApiHiker {
    readonly number: string;
    readonly phone: TestPhone;
    /** How many more requests reach the API. */
    requestQuota = Infinity;
    /** When true, the API applies each request and the phone gets no response. */
    isLosingResponses = false;
    /** Supplies an unused number and the rescuer's search for it. */
    private readonly client: TrackingClient;

    constructor(
        private readonly api: TestApi,
        clockErrorMs = 0,
    ) {
        this.client = new TrackingClient(api);
        this.number = this.client.phone;
        // Freezes the API's clock, so that it moves only with `advanceClocks`.
        api.clock.advance(0);
        this.phone = new TestPhone({ apiBaseUrl: api.url }, this.serverTimeMs + clockErrorMs);
        this.phone.environment.permissions.setAllStatuses('granted');
        this.phone.environment.servers.push({ handleRequest: (request) => this.forward(request) });
    }

    get serverTimeMs() {
        return this.api.clock.getNow().getTime();
    }

    get tracking() {
        return this.phone.services.tracking;
    }

    async start({ isRetentionExtended = false } = {}) {
        await this.phone.launch();
        await this.tracking.start({ phone: this.number, isRetentionExtended });
        await this.waitForRequests();
        return this;
    }

    async stop() {
        await this.tracking.stop();
        await waitUntil(async () => !this.tracking.state.get().isDeletionPending);
    }

    async setOnline(isOnline: boolean) {
        this.phone.gateways.network.setMode(isOnline ? 'online' : 'offline');
        await this.waitForRequests();
    }

    advanceClocks(durationMs: number) {
        this.api.clock.advance(durationMs);
        this.phone.gateways.clock.shiftTime(durationMs);
    }

    /** Lets `durationMs` pass, with a fix at the end of every 30 s. */
    async reportFixes(durationMs: number, position: FixFields = TRAILHEAD) {
        for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 30 * SECOND_MS) {
            this.advanceClocks(30 * SECOND_MS);
            await this.phone.gateways.location.setPosition(position);
        }
    }

    /** What a rescuer finds for this hiker's number. */
    findSessions() {
        return this.client.findSessions();
    }

    /** A location callback waits for the requests that started before it. */
    private waitForRequests() {
        return this.phone.gateways.location.emitFixes([]);
    }

    private async forward(request: HttpRequest) {
        if (!request.url.includes('/tracking/') || this.requestQuota <= 0) {
            return null;
        }
        this.requestQuota -= 1;
        const response = await new ExpoHttpGateway().sendRequest(request);
        return this.isLosingResponses ? null : response;
    }
}
