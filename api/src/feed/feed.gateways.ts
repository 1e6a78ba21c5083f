import type { Provider } from '@nestjs/common';

/** The providers that reach outside the process. An entry point can replace each by its token. */
export const FEED_GATEWAYS: Provider[] = [];
