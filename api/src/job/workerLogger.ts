import { Logger as NestLogger } from '@nestjs/common';
import { Logger } from 'graphile-worker';

const logger = new NestLogger('Worker');

/** Forwards graphile-worker's messages to the API's log. Routine ones are debug messages. */
export const workerLogger = new Logger(() => (level, message) => {
    if (level === 'error') {
        logger.error(message);
    } else if (level === 'warning') {
        logger.warn(message);
    } else {
        logger.debug(message);
    }
});
