import { exitWithError } from '@waypost/api/cli/exitWithError';
import { createApplication } from '@waypost/api/createApplication';
import { PushSenders } from '@waypost/api/push/pushSenders';

import { publishSampleEmergency } from '../api/feeds/sampleEmergency';
import { createLocalSenders } from './createLocalSenders';

/** The child process of `FanOutHarness`: an API that runs jobs and publishes on request. */
async function runPushWorker(pushOrigin: string | undefined): Promise<void> {
    if (pushOrigin === undefined) {
        throw new Error('Usage: runPushWorker.ts <origin of the fake push server>');
    }
    const application = await createApplication({
        environment: process.env,
        gatewayOverrides: [{ provide: PushSenders, useValue: createLocalSenders(pushOrigin) }],
    });
    await application.init();
    process.on('message', () => publishSampleEmergency(application).catch(exitWithError));
    process.on('disconnect', () => process.exit(1));
    process.send?.('ready');
}

runPushWorker(process.argv[2]).catch(exitWithError);
