import type { HttpGateway, HttpRequest, HttpResponse } from '../../app/src/gateways/http.gateway';
import { haltProcess } from './accessDisk';
import type { FakeEnvironment } from './fakeEnvironment';

const CAPTIVE_PORTAL_RESPONSE: HttpResponse = {
    status: 200,
    headers: { 'content-type': 'text/html' },
    body: '<html><body>Sign in to Wi-Fi</body></html>',
};

function waitForAbort(signal: AbortSignal): Promise<never> {
    return new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Error('request aborted'))),
    );
}

export class FakeHttpGateway implements HttpGateway {
    /** Every request that the app made, including those that failed. */
    readonly requests: HttpRequest[] = [];

    constructor(private readonly environment: FakeEnvironment) {}

    async sendRequest(request: HttpRequest): Promise<HttpResponse> {
        if (this.environment.isKilled) {
            return haltProcess();
        }
        this.requests.push(request);
        switch (this.environment.network.mode) {
            case 'offline':
                throw new Error('network is offline');
            case 'stalled':
                return waitForAbort(request.signal);
            case 'captivePortal':
                return CAPTIVE_PORTAL_RESPONSE;
            case 'online':
                return this.askServers(request);
        }
    }

    private async askServers(request: HttpRequest): Promise<HttpResponse> {
        for (const server of this.environment.servers) {
            const response = await server.handleRequest(request);
            if (response) {
                return response;
            }
        }
        throw new Error(`no server answers ${request.method} ${request.url}`);
    }
}
