export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface HttpRequest {
    method: HttpMethod;
    url: string;
    headers: Record<string, string>;
    body?: string;
    signal: AbortSignal;
}

export interface HttpResponse {
    status: number;
    /** Header names are in lower case. */
    headers: Record<string, string>;
    body: string;
}

export interface HttpGateway {
    /** Rejects when there is no complete response, and when `request.signal` aborts. */
    sendRequest(request: HttpRequest): Promise<HttpResponse>;
}
