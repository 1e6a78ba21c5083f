import { exitWithError } from './cli/exitWithError';
import { createApplication, startListening } from './createApplication';

async function startServer(): Promise<void> {
    const application = await createApplication({ environment: process.env });
    application.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
    await startListening(application);
}

startServer().catch(exitWithError);
