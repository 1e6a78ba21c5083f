import type { INestApplicationContext, Provider } from '@nestjs/common';

/** What a stand-in contributes to the development API. */
export interface StandIn {
    environment?: Record<string, string>;
    gatewayOverrides?: Provider[];
    /** Runs after the content is loaded, before the API listens. */
    start?(application: INestApplicationContext): Promise<void>;
    stop?(): Promise<void>;
}
