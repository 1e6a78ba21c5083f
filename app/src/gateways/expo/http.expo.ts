import type { HttpGateway, HttpRequest, HttpResponse } from '../http.gateway';

export class ExpoHttpGateway implements HttpGateway {
    async sendRequest({ url, ...requestInit }: HttpRequest): Promise<HttpResponse> {
        const response = await fetch(url, requestInit);
        const headers: Record<string, string> = {};
        response.headers.forEach((value, name) => {
            headers[name.toLowerCase()] = value;
        });
        return { status: response.status, headers, body: await response.text() };
    }
}
