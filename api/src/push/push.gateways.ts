import type { Provider } from '@nestjs/common';

import { ApiConfig } from '../../config/apiConfig';
import { createPushSenders, PushSenders } from './pushSenders';

/** The providers that reach outside the process. An entry point can replace each by its token. */
export const PUSH_GATEWAYS: Provider[] = [
    {
        provide: PushSenders,
        inject: [ApiConfig],
        useFactory: (config: ApiConfig) => createPushSenders(config.push),
    },
];
