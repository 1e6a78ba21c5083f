import type { Provider } from '@nestjs/common';

import { FeedFetcher, HttpFeedFetcher } from './feedFetcher';

/** The providers that reach outside the process. An entry point can replace each by its token. */
export const FEED_GATEWAYS: Provider[] = [{ provide: FeedFetcher, useClass: HttpFeedFetcher }];
